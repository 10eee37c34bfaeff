import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import {
  addBookmark,
  deleteBookmark,
  editBookmark,
  moveBookmark,
  toggleFavorite,
  writeBookmarks,
} from '../../src/bookmarks/bookmarkThunks';
import {
  deleteHistoryEntry,
  recordVisit,
} from '../../src/history/historyThunks';
import { TEXT_SCALES } from '../../src/settings/settingsSlice';
import { updateSettings } from '../../src/settings/updateSettings';
import { TABLE_NAMES } from '../../src/store/storageFormat';
import {
  createBookmarkRecord,
  createPage,
  MINUTE_MS,
} from '../support/createRecords';
import { runCleanups } from './support/cleanups';
import {
  dispatchWithSkew,
  getRecords,
  startDevicePair,
  startSignedInDevice,
  waitForSync,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 6);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_TIMEOUT_MS = 120_000;

/** Each returns a user's action. A `name` is unique, so no bookmarks are duplicates. */
const EDITS = {
  add: ({ name }) => addBookmark(createPage(name)),
  edit: ({ bookmark, name }) =>
    bookmark && editBookmark(bookmark, createPage(name)),
  delete: ({ bookmark }) => deleteBookmark(bookmark?.id),
  toggle: ({ bookmark }) => toggleFavorite(bookmark?.id),
  reorder: ({ bookmark, value }) => moveBookmark(bookmark?.id, value % 3),
  visit: ({ name }) => recordVisit(createPage(name)),
  deleteVisit: ({ entry }) => deleteHistoryEntry(entry?.id),
  changeSetting: ({ value }) =>
    updateSettings({ textScale: TEXT_SCALES[value % TEXT_SCALES.length] }),
};

const EVENTS = {
  disconnect: device => device.setOnline(false),
  reconnect: device => device.setOnline(true),
  restart: device => device.restart(),
  pauseResponses: device => device.proxy.pause('responses'),
  resumeResponses: device => device.proxy.resume(),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  kind: fc.constantFrom(
    ...Object.keys(EDITS),
    ...Object.keys(EVENTS),
    'edit',
    'reconnect',
  ),
  value: fc.nat(59),
  delayMs: fc.constantFrom(0, 0, 10, 60),
});
const clockOffsetArbitrary = fc.constantFrom(
  -60 * MINUTE_MS,
  -50,
  0,
  0,
  60 * MINUTE_MS,
);

/** Applies one edit, and returns the versions that it wrote as `[key, record]`. */
async function applyEdit(device, clockOffset, { kind, value }, name) {
  const pick = records => records[value % records.length];
  const bookmark = pick(device.getBookmarks());
  const entry = pick(device.getHistory());
  const action = EDITS[kind]({ bookmark, entry, name, value });
  if (!action) {
    return [];
  }
  const previousRecords = getRecords(device);
  const write = dispatchWithSkew(device, clockOffset, action);
  const versions = Object.entries(getRecords(device)).filter(
    ([key, record]) => record !== previousRecords[key],
  );
  await write;
  return versions;
}

async function readServerRecords(server) {
  const records = {};
  for (const name of TABLE_NAMES) {
    for (const [id, data] of Object.entries(await server.read(name))) {
      records[`${name}/${id}`] = { ...data, serverUpdatedAt: undefined };
    }
  }
  return records;
}

function getLatestVersions(versions, key) {
  const records = versions
    .filter(([versionKey]) => versionKey === key)
    .map(([, record]) => record);
  const latestTime = Math.max(...records.map(({ updatedAt }) => updatedAt));
  return records.filter(({ updatedAt }) => updatedAt === latestTime);
}

async function runScenario(clockOffsets, steps) {
  const { phone, watch, credentials, server } = await startDevicePair();
  const devices = [phone, watch, await startSignedInDevice(credentials)];
  // Adjacent sort orders make the first drags renumber.
  await phone.dispatch(
    writeBookmarks(
      [...'abc'].map((id, sortOrder) =>
        createBookmarkRecord(id, { sortOrder }),
      ),
    ),
  );
  await waitForSync(...devices);
  const versions = Object.entries(getRecords(phone));

  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    if (step.kind in EVENTS) {
      await EVENTS[step.kind](device);
    } else {
      const clockOffset = clockOffsets[step.deviceIndex];
      versions.push(
        ...(await applyEdit(device, clockOffset, step, `step${stepIndex}`)),
      );
    }
    await sleep(step.delayMs);
  }
  for (const device of devices) {
    device.proxy.resume();
    device.setOnline(true);
  }
  await waitForSync(...devices);

  const records = getRecords(phone);
  await waitUntil(async () =>
    expect(await readServerRecords(server)).toEqual(records),
  );
  for (const [key] of versions) {
    expect(getLatestVersions(versions, key)).toContainEqual(records[key]);
  }
}

it(
  'converges three devices on the latest change to each record',
  () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.tuple(
            clockOffsetArbitrary,
            clockOffsetArbitrary,
            clockOffsetArbitrary,
          ),
          fc.array(stepArbitrary, { minLength: 50, maxLength: 70 }),
          runScenario,
        )
        .afterEach(runCleanups),
      // Network timing differs between runs, which would mislead shrinking.
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true, unbiased: true },
    ),
  RUN_COUNT * RUN_TIMEOUT_MS,
);
