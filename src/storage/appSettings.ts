import { z } from 'zod/v3';
import { LANGUAGES } from '@/catalog/types';
import { DEFAULT_QUIZ_SETTINGS, quizSettingsSchema } from '@/quiz/settings';

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export const appSettingsSchema = z.strictObject({
  language: z.enum(LANGUAGE_SETTINGS),
  galleryAutoplay: z.boolean(),
  volume: z.number().min(0).max(1),
  proUnlocked: z.boolean(),
  /** 0 without a content pack. */
  contentVersion: z.number().int().nonnegative(),
  packDirectoryName: z.string().nullable(),
  headphoneNoticeShown: z.boolean(),
  practiceListId: z.string().nullable(),
  quiz: quizSettingsSchema,
});

export type AppSettings = z.infer<typeof appSettingsSchema>;

export const DEFAULT_APP_SETTINGS: AppSettings = {
  language: 'system',
  galleryAutoplay: true,
  volume: 1,
  proUnlocked: false,
  contentVersion: 0,
  packDirectoryName: null,
  headphoneNoticeShown: false,
  practiceListId: null,
  quiz: DEFAULT_QUIZ_SETTINGS,
};
