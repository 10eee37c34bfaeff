const cleanups = [];

/** `cleanup` runs after the current test. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function runCleanups() {
  return Promise.all(cleanups.splice(0).map(cleanup => cleanup()));
}
