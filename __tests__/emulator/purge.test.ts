import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '../../functions/src/deleteExpiredTombstones';
import { purgeTombstones } from '../../functions/src/index';
import { DAY_MS } from '../support/createRecords';
import { getServer } from './support/server';

function createDocument(deleted, ageDays) {
  // An `updatedAt` of 0 shows that only the server's time counts.
  return {
    deleted,
    updatedAt: 0,
    serverUpdatedAt: new Date(Date.now() - ageDays * DAY_MS),
  };
}

function runPurge() {
  return purgeTombstones.run({ scheduleTime: new Date().toISOString() });
}

describe('purgeTombstones', () => {
  it.each(['bookmarks', 'history'])(
    'keeps live records and recent tombstones in %s',
    async name => {
      const server = getServer(randomUUID());
      await server.write(name, {
        expiredTombstone: createDocument(true, 30.1),
        oldLiveRecord: createDocument(false, 400),
        recentTombstone: createDocument(true, 29.9),
      });

      await runPurge();

      expect(Object.keys(await server.read(name))).toEqual([
        'oldLiveRecord',
        'recentTombstone',
      ]);
    },
  );

  it('deletes an old deletion marker and no other settings', async () => {
    const server = getServer(randomUUID());
    const marker = createDocument(true, 31);
    await server.write('settings', {
      accountDeletion: marker,
      main: { serverUpdatedAt: marker.serverUpdatedAt },
    });

    await runPurge();

    expect(Object.keys(await server.read('settings'))).toEqual(['main']);
  });

  it('pages through the tombstones of every user', async () => {
    const servers = Array.from({ length: 3 }, () => getServer(randomUUID()));
    const documents = Object.fromEntries(
      Array.from({ length: PAGE_SIZE / 2 }, (_, index) => [
        index,
        createDocument(true, 31),
      ]),
    );
    await Promise.all(
      servers.map(server => server.write('history', documents)),
    );

    await runPurge();

    for (const server of servers) {
      expect(await server.read('history')).toEqual({});
    }
  });
});
