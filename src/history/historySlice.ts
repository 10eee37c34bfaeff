import { z } from 'zod';
import { createRecordSlice } from '../store/createRecordSlice';
import {
  livePageFields,
  timeSchema,
  tombstonePageFields,
} from '../store/recordFields';

export const MAX_HISTORY_ENTRY_COUNT = 1000;

const historyFields = {
  id: z.string().min(1),
  visitedAt: timeSchema,
  updatedAt: timeSchema,
};

const historyEntrySchema = z.object({ ...historyFields, ...livePageFields });

export const historyRecordSchema = z.discriminatedUnion('deleted', [
  historyEntrySchema,
  z.object({ ...historyFields, ...tombstonePageFields }),
]);

export type HistoryEntry = z.infer<typeof historyEntrySchema>;
/** A history entry or its tombstone. */
export type HistoryRecord = z.infer<typeof historyRecordSchema>;

export const historySlice = createRecordSlice<HistoryRecord>('history');
