import type { AppStorage } from '@/storage/appStorage';
import { createRequiredContext } from './createRequiredContext';

export const [StorageContext, useStorage] = createRequiredContext<AppStorage>('StorageContext');
