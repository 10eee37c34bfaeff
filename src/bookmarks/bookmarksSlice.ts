import { z } from 'zod';
import { createRecordSlice } from '../store/createRecordSlice';
import {
  livePageFields,
  timeSchema,
  tombstonePageFields,
} from '../store/recordFields';

const bookmarkFields = {
  id: z.string().min(1),
  isFavorite: z.boolean(),
  sortOrder: z.int(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
};

const bookmarkSchema = z.object({ ...bookmarkFields, ...livePageFields });

export const bookmarkRecordSchema = z.discriminatedUnion('deleted', [
  bookmarkSchema,
  z.object({ ...bookmarkFields, ...tombstonePageFields }),
]);

export type Bookmark = z.infer<typeof bookmarkSchema>;
/** A bookmark or its tombstone. */
export type BookmarkRecord = z.infer<typeof bookmarkRecordSchema>;

export const bookmarksSlice = createRecordSlice<BookmarkRecord>('bookmarks');
