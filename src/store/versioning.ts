export interface Versioned {
  updatedAt: number;
}

/** The `updatedAt` of a user's edit. It increases even when the clock is behind. */
export function getUserEditTime(previous: Versioned | undefined): number {
  return Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1);
}

/** The `updatedAt` of an automatic write, which never beats a user's later edit. */
export function getAutomaticEditTime(previous: Versioned): number {
  return previous.updatedAt + 1;
}
