import { z } from 'zod';
import { bookmarkRecordSchema } from '../bookmarks/bookmarksSlice';
import { historyRecordSchema } from '../history/historySlice';
import { settingsRecordSchema } from '../settings/settingsSlice';
import { syncProgressSchema } from '../sync/syncSlice';
import { deviceStateSchema } from './deviceSlice';
import type { StoredRecord } from './RecordTable';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';
/** Present while a sign-out removes the account's data. */
export const REMOVAL_MARKER_KEY = 'isRemovingAccountData';

function createStoredRecordSchema(
  recordSchema: z.ZodType,
): z.ZodType<StoredRecord<unknown>> {
  return z.object({
    record: recordSchema,
    isQueued: z.boolean(),
    isAcknowledged: z.boolean(),
  });
}

/** Slices that are stored one record a key, as `<table name>/<id>`. */
export const TABLE_SCHEMAS = {
  bookmarks: createStoredRecordSchema(bookmarkRecordSchema),
  history: createStoredRecordSchema(historyRecordSchema),
  settings: createStoredRecordSchema(settingsRecordSchema),
};

/** Slices that are stored whole, under their name. */
export const VALUE_SCHEMAS = {
  device: deviceStateSchema,
  syncProgress: syncProgressSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type ValueName = keyof typeof VALUE_SCHEMAS;

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];
export const VALUE_NAMES = Object.keys(VALUE_SCHEMAS) as ValueName[];

export function getRecordKey(tableName: TableName, id: string): string {
  return `${tableName}/${id}`;
}
