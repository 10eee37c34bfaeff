/** Exists only in the Auth emulator. Lower case only, for the watch's keyboard. */
export const TEST_LOGIN = { email: 'demo@example.org', password: 'porthole' };
