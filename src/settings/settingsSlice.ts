import { z } from 'zod';
import { createRecordSlice } from '../store/createRecordSlice';
import { timeSchema } from '../store/recordFields';
import { DEFAULT_SEARCH_PROVIDER } from '../url/searchProviders';

export const KEYBOARD_CHOICES = ['system', 'custom'] as const;
export const COMPLICATION_TARGETS = ['app', 'topFavorite'] as const;
export const TEXT_SCALES = [0.85, 1, 1.2, 1.4] as const;

/** The ids of the two records in the settings table. */
export const SETTINGS_ID = 'main';
export const HISTORY_CLEAR_ID = 'historyClear';

export const settingsSchema = z.object({
  searchProviderId: z.string().min(1).max(64),
  keyboard: z.enum(KEYBOARD_CHOICES),
  complicationTarget: z.enum(COMPLICATION_TARGETS),
  historyEnabled: z.boolean(),
  textScale: z.literal(TEXT_SCALES),
  imagesEnabled: z.boolean(),
  updatedAt: timeSchema,
});

export const historyClearSchema = z.object({
  clearedAt: timeSchema,
  updatedAt: timeSchema,
});

export const settingsRecordSchema = z.union([
  settingsSchema,
  historyClearSchema,
]);

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsRecord = z.infer<typeof settingsRecordSchema>;

/** In force until the first edit or pull creates the record. */
export const DEFAULT_SETTINGS: Settings = {
  searchProviderId: DEFAULT_SEARCH_PROVIDER.id,
  keyboard: 'custom',
  complicationTarget: 'app',
  historyEnabled: true,
  textScale: 1,
  imagesEnabled: true,
  updatedAt: 0,
};

export const settingsSlice = createRecordSlice<SettingsRecord>('settings');
