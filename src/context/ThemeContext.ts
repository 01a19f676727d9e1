import type { ThemeColors } from '@/theme';
import { createRequiredContext } from './createRequiredContext';

/** Provided at the root for the system's scheme, and again by surfaces that are dark in both schemes. */
export const [ThemeContext, useColors] = createRequiredContext<ThemeColors>('ThemeContext');
