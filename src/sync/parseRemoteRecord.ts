import { bookmarkRecordSchema } from '../bookmarks/bookmarksSlice';
import { historyRecordSchema } from '../history/historySlice';
import {
  HISTORY_CLEAR_ID,
  historyClearSchema,
  SETTINGS_ID,
  settingsSchema,
} from '../settings/settingsSlice';
import { createPageFields } from '../store/recordFields';
import type { TableName } from '../store/storageFormat';
import type { Versioned } from '../store/versioning';

/** Validates a document and normalizes its URL and title. Null when it is malformed. */
export function parseRemoteRecord(
  tableName: TableName,
  id: string,
  data: unknown,
): Versioned | null {
  if (tableName === 'settings') {
    return parseSettingsRecord(id, data);
  }
  const schema =
    tableName === 'bookmarks' ? bookmarkRecordSchema : historyRecordSchema;
  const record = schema.safeParse(data).data;
  // Actions carry records in plain objects, where a key such as `__proto__` is reserved.
  if (record?.id !== id || id in Object.prototype) {
    return null;
  }
  if (record.deleted) {
    return record;
  }
  const fields = createPageFields(record);
  return fields && { ...record, ...fields };
}

function parseSettingsRecord(id: string, data: unknown): Versioned | null {
  switch (id) {
    case SETTINGS_ID:
      return settingsSchema.safeParse(data).data ?? null;
    case HISTORY_CLEAR_ID:
      return historyClearSchema.safeParse(data).data ?? null;
    default:
      return null;
  }
}
