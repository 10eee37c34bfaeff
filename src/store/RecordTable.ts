/** A record with its sync state. Both are stored under one key, so atomically. */
export interface StoredRecord<Value> {
  record: Value;
  /** Whether this version is in the push queue. */
  isQueued: boolean;
  /** Whether the server has ever held a version of this record. */
  isAcknowledged: boolean;
}

export interface RecordChange<Value> {
  id: string;
  previous: StoredRecord<Value> | undefined;
  current: StoredRecord<Value> | undefined;
}

type Bucket<Value> = ReadonlyMap<string, StoredRecord<Value>>;

/** Spreads UUIDs over 256 buckets. */
function getBucketKey(id: string): string {
  return id.slice(-2);
}

/**
 * An immutable map of stored records by id. Versions share their unchanged
 * buckets, so neither an edit nor a comparison visits every record.
 */
export class RecordTable<Value> {
  private readonly buckets: ReadonlyMap<string, Bucket<Value>>;

  constructor(buckets: ReadonlyMap<string, Bucket<Value>> = new Map()) {
    this.buckets = buckets;
  }

  get(id: string): StoredRecord<Value> | undefined {
    return this.buckets.get(getBucketKey(id))?.get(id);
  }

  forEach(
    visit: (storedRecord: StoredRecord<Value>, id: string) => void,
  ): void {
    this.buckets.forEach(bucket => bucket.forEach(visit));
  }

  /** Returns a table with `entries` applied. An undefined value removes its id. */
  withEntries(
    entries: [string, StoredRecord<Value> | undefined][],
  ): RecordTable<Value> {
    const copiedBuckets = new Map<string, Map<string, StoredRecord<Value>>>();
    for (const [id, storedRecord] of entries) {
      const key = getBucketKey(id);
      const bucket = copiedBuckets.get(key) ?? new Map(this.buckets.get(key));
      copiedBuckets.set(key, bucket);
      if (storedRecord === undefined) {
        bucket.delete(id);
      } else {
        bucket.set(id, storedRecord);
      }
    }
    const buckets = new Map(this.buckets);
    copiedBuckets.forEach((bucket, key) => buckets.set(key, bucket));
    return new RecordTable(buckets);
  }

  /** Lists the ids that were added, replaced or removed since `previousTable`. */
  getChanges(previousTable: RecordTable<Value>): RecordChange<Value>[] {
    if (previousTable === this) {
      return [];
    }
    const changes: RecordChange<Value>[] = [];
    this.forEachInChangedBuckets(previousTable, (current, id) => {
      const previous = previousTable.get(id);
      if (previous !== current) {
        changes.push({ id, previous, current });
      }
    });
    previousTable.forEachInChangedBuckets(this, (previous, id) => {
      if (this.get(id) === undefined) {
        changes.push({ id, previous, current: undefined });
      }
    });
    return changes;
  }

  private forEachInChangedBuckets(
    otherTable: RecordTable<Value>,
    visit: (storedRecord: StoredRecord<Value>, id: string) => void,
  ): void {
    this.buckets.forEach((bucket, key) => {
      if (bucket !== otherTable.buckets.get(key)) {
        bucket.forEach(visit);
      }
    });
  }
}
