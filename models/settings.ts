import {z} from 'zod';
import {VIDEO_FORMATS} from './exportRecord';
import {languageTagSchema} from './language';

export const PROJECT_SORT_ORDERS = [
  'newest',
  'oldest',
  'title',
  'duration',
] as const;

export const settingsSchema = z.object({
  defaultLanguage: languageTagSchema,
  defaultVideoFormat: z.enum(VIDEO_FORMATS),
  isModelRefinementEnabled: z.boolean(),
  isMicrophoneEnabled: z.boolean(),
  projectSortOrder: z.enum(PROJECT_SORT_ORDERS),
});

export type Settings = z.infer<typeof settingsSchema>;

export type ProjectSortOrder = Settings['projectSortOrder'];
