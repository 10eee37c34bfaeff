import {
  collection,
  serverTimestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { TableName } from '../store/storageFormat';
import type { Versioned } from '../store/versioning';
import type { RemoteDocument } from './mergeDocuments';

/** While this document of `settings` exists, the rules reject the account's writes. */
export const DELETION_MARKER_ID = 'accountDeletion';

export interface RemoteAccount {
  firestore: Firestore;
  uid: string;
}

export function getCollection(
  { firestore, uid }: RemoteAccount,
  tableName: TableName,
): CollectionReference {
  return collection(firestore, 'users', uid, tableName);
}

export function createDocumentData(record: Versioned): DocumentData {
  return { ...record, serverUpdatedAt: serverTimestamp() };
}

export function isDeletionMarker(document: DocumentSnapshot): boolean {
  return (
    document.id === DELETION_MARKER_ID && document.ref.parent.id === 'settings'
  );
}

export function readDocument(document: QueryDocumentSnapshot): RemoteDocument {
  return { id: document.id, data: document.data() };
}
