import type { FetchedDocument } from './fetchDocument';
import type { PageState } from './pageState';

export const MAX_CACHED_DOCUMENT_COUNT = 10;
export const MAX_CACHED_BYTE_COUNT = 6 * 1024 * 1024;

export interface CachedDocument extends FetchedDocument {
  id: number;
  /** The URL before redirects and meta refreshes. */
  requestedUrl: string;
  pageState: PageState;
}

/** Evicts the least recently shown documents, but never the latest. */
export class DocumentCache {
  /** In insertion order, which is the order of use. */
  private readonly documents = new Map<number, CachedDocument>();

  getDocument(id: number): CachedDocument | undefined {
    return this.documents.get(id);
  }

  /** Adds `document`, or marks it as the most recently shown. */
  storeDocument(document: CachedDocument): void {
    this.documents.delete(document.id);
    this.documents.set(document.id, document);
    for (const id of this.documents.keys()) {
      if (id !== document.id && this.isOverLimit()) {
        this.documents.delete(id);
      }
    }
  }

  retainDocuments(ids: readonly number[]): void {
    for (const id of this.documents.keys()) {
      if (!ids.includes(id)) {
        this.documents.delete(id);
      }
    }
  }

  private isOverLimit(): boolean {
    const byteCount = [...this.documents.values()].reduce(
      (sum, document) => sum + document.byteCount,
      0,
    );
    return (
      this.documents.size > MAX_CACHED_DOCUMENT_COUNT ||
      byteCount > MAX_CACHED_BYTE_COUNT
    );
  }
}
