import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {
  COMPLICATION_TARGETS,
  DEFAULT_SETTINGS,
  KEYBOARD_CHOICES,
  TEXT_SCALES,
} from '../../src/settings/settingsSlice';
import { TOMBSTONE_VALUES } from '../../src/store/recordFields';
import {
  createBookmarkRecord,
  createHistoryRecord,
} from '../support/createRecords';
import { HOSTS } from './support/server';

const BOOKMARK = 'bookmarks/a';
const ENTRY = 'history/a';
const SETTINGS = 'settings/main';
const CLEAR = 'settings/historyClear';
const MARKER = 'settings/accountDeletion';

const versionFields = { updatedAt: 1000, serverUpdatedAt: serverTimestamp() };
const VALID_DATA = {
  [BOOKMARK]: createBookmarkRecord('a', versionFields),
  [ENTRY]: createHistoryRecord('a', versionFields),
  [SETTINGS]: { ...DEFAULT_SETTINGS, ...versionFields },
  [CLEAR]: { clearedAt: 1000, ...versionFields },
  [MARKER]: { deleted: true, serverUpdatedAt: serverTimestamp() },
};
const RECORD_PATHS = [BOOKMARK, ENTRY, SETTINGS, CLEAR];
const ALL_PATHS = [...RECORD_PATHS, MARKER];

let environment;
let uid;
let owner;

function getDocument(path, firestore = owner) {
  return doc(firestore, `users/${uid}/${path}`);
}

function writeDocument(path, overrides = {}, firestore = owner) {
  return setDoc(getDocument(path, firestore), {
    ...VALID_DATA[path],
    ...overrides,
  });
}

beforeAll(async () => {
  const [host, port] = HOSTS.firestore.split(':');
  environment = await initializeTestEnvironment({
    projectId: 'demo-porthole-rules',
    firestore: {
      host,
      port: Number(port),
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(() => {
  uid = randomUUID();
  owner = environment.authenticatedContext(uid).firestore();
});

afterAll(() => environment.cleanup());

describe('the owner', () => {
  it.each(RECORD_PATHS)(
    'creates, updates, reads and deletes %s',
    async path => {
      await assertSucceeds(writeDocument(path));
      await assertSucceeds(writeDocument(path, { updatedAt: 1001 }));
      await assertSucceeds(getDoc(getDocument(path)));
      await assertSucceeds(getDocs(getDocument(path).parent));
      await assertSucceeds(deleteDoc(getDocument(path)));
    },
  );

  it.each([
    [BOOKMARK, TOMBSTONE_VALUES],
    [ENTRY, TOMBSTONE_VALUES],
    [BOOKMARK, { title: '🌊'.repeat(120) }],
    [BOOKMARK, { url: 'http://[::1]:8080/@a?b#c', faviconKey: null }],
    [BOOKMARK, { sortOrder: -1 }],
    ...KEYBOARD_CHOICES.map(keyboard => [SETTINGS, { keyboard }]),
    ...COMPLICATION_TARGETS.map(complicationTarget => [
      SETTINGS,
      { complicationTarget },
    ]),
    ...TEXT_SCALES.map(textScale => [SETTINGS, { textScale }]),
  ])('writes %s with valid values (case %#)', (path, overrides) =>
    assertSucceeds(writeDocument(path, overrides)),
  );
});

describe.each([
  ['another user', () => environment.authenticatedContext('other')],
  ['no user', () => environment.unauthenticatedContext()],
])('%s', (_, createContext) => {
  it.each(ALL_PATHS)('has no access to %s', async path => {
    const firestore = createContext().firestore();
    const document = getDocument(path, firestore);
    await assertFails(writeDocument(path, {}, firestore));
    await writeDocument(path);

    await assertFails(
      writeDocument(
        path,
        path === MARKER ? {} : { updatedAt: 1001 },
        firestore,
      ),
    );
    await assertFails(getDoc(document));
    await assertFails(getDocs(document.parent));
    await assertFails(deleteDoc(document));
  });
});

describe.each(ALL_PATHS)('%s', path => {
  const fieldNames = Object.keys(VALID_DATA[path]);

  it('rejects the absence of each field', async () => {
    for (const name of fieldNames) {
      const data = { ...VALID_DATA[path] };
      delete data[name];
      await assertFails(setDoc(getDocument(path), data));
    }
  });

  it('rejects a wrong type in each field', async () => {
    for (const name of fieldNames) {
      await assertFails(writeDocument(path, { [name]: ['x'] }));
    }
  });

  it.each([
    { role: 'admin' },
    { isPaid: true },
    { serverUpdatedAt: new Date(0) },
  ])('rejects %j', overrides => assertFails(writeDocument(path, overrides)));
});

describe.each([BOOKMARK, ENTRY])('the page fields of %s', path => {
  it.each([
    ['another id', { id: 'b' }],
    ['an empty URL', { url: '' }],
    ['a data URL', { url: 'data:text/html,https://example.org/' }],
    ['a file URL', { url: 'file:///a' }],
    ['a URL without a host', { url: 'https:///a' }],
    ['credentials in a URL', { url: 'https://a:b@example.org/' }],
    [
      'a URL of 8,193 characters',
      { url: 'https://example.org/'.padEnd(8193, 'a') },
    ],
    ['an empty title', { title: '' }],
    ['a title of 121 letters', { title: 'a'.repeat(121) }],
    ['an oversized faviconKey', { faviconKey: 'a'.repeat(8193) }],
    [
      'a tombstone with a URL',
      { ...TOMBSTONE_VALUES, url: 'https://example.org/' },
    ],
    ['a tombstone with a title', { ...TOMBSTONE_VALUES, title: 'a' }],
    ['a tombstone with a faviconKey', { ...TOMBSTONE_VALUES, faviconKey: 'a' }],
  ])('reject %s', (_, overrides) =>
    assertFails(writeDocument(path, overrides)),
  );
});

describe('values out of range', () => {
  it.each([
    [BOOKMARK, { sortOrder: 0.5 }],
    [BOOKMARK, { createdAt: -1 }],
    [BOOKMARK, { updatedAt: 8.64e15 + 1 }],
    [ENTRY, { visitedAt: 0.5 }],
    [SETTINGS, { keyboard: 'other' }],
    [SETTINGS, { complicationTarget: 'other' }],
    [SETTINGS, { textScale: 2 }],
    [SETTINGS, { searchProviderId: '' }],
    [SETTINGS, { searchProviderId: 'a'.repeat(65) }],
    [CLEAR, { clearedAt: -1 }],
    [MARKER, { deleted: false }],
  ])('are rejected in %s: %j', (path, overrides) =>
    assertFails(writeDocument(path, overrides)),
  );
});

describe.each(RECORD_PATHS)('an update of %s', path => {
  beforeEach(() => writeDocument(path));

  it('needs a strictly greater updatedAt', async () => {
    await assertFails(writeDocument(path, { updatedAt: 999 }));
    await assertFails(writeDocument(path, { updatedAt: 1000 }));
  });

  it('needs a new serverUpdatedAt', () =>
    assertFails(updateDoc(getDocument(path), { updatedAt: 1001 })));

  it('cannot add a role', () =>
    assertFails(writeDocument(path, { updatedAt: 1001, role: 'admin' })));
});

describe('the deletion marker', () => {
  it.each(RECORD_PATHS)(
    'blocks writes of %s, but not its deletion',
    async path => {
      await writeDocument(path);
      await writeDocument(MARKER);

      await assertFails(writeDocument(path, { updatedAt: 1001 }));
      await assertSucceeds(deleteDoc(getDocument(path)));
      await assertFails(writeDocument(path));
    },
  );

  it('cannot be deleted by the owner', async () => {
    await writeDocument(MARKER);

    await assertFails(deleteDoc(getDocument(MARKER)));
  });
});

describe('other paths', () => {
  it.each([
    'users/UID',
    'users/UID/settings/other',
    'users/UID/roles/a',
    'users/UID/bookmarks/a/bookmarks/a',
    'bookmarks/a',
    'roles/UID',
  ])('are closed: %s', async path => {
    const document = doc(owner, path.replace('UID', uid));

    for (const data of [
      { role: 'admin' },
      VALID_DATA[BOOKMARK],
      VALID_DATA[SETTINGS],
    ]) {
      await assertFails(setDoc(document, data));
    }
    await assertFails(getDoc(document));
    await assertFails(deleteDoc(document));
  });

  it('cannot be queried across users', async () => {
    await assertFails(getDocs(collection(owner, 'users')));
    await assertFails(getDocs(collectionGroup(owner, 'history')));
  });
});
