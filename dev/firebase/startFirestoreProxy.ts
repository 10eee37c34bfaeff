import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

type Direction = 'requests' | 'responses';

export interface FirestoreProxy {
  /** `host:port` */
  host: string;
  /** Buffers one direction's traffic, without closing the connection. */
  pause(direction: Direction): void;
  resume(): void;
  /** Counts `text` in the traffic since the last `resetCounts`. */
  countOccurrences(direction: Direction, text: string): number;
  resetCounts(): void;
  close(): void;
}

/** A loopback TCP proxy between one Node client and the Firestore emulator. */
export async function startFirestoreProxy(
  emulatorHost: string,
): Promise<FirestoreProxy> {
  const [hostname, port] = emulatorHost.split(':');
  const sockets = new Set<Socket>();
  const pausedDirections = new Set<Direction>();
  const bufferedWrites: (() => void)[] = [];
  const traffic = { requests: '', responses: '' };

  function forward(source: Socket, target: Socket, direction: Direction): void {
    sockets.add(source);
    source.on('data', chunk => {
      traffic[direction] += chunk.toString('latin1');
      if (pausedDirections.has(direction)) {
        bufferedWrites.push(() => target.write(chunk));
      } else {
        target.write(chunk);
      }
    });
    source.on('error', () => target.destroy());
    source.on('close', () => target.destroy());
  }

  const server = createServer({ noDelay: true }, client => {
    const emulator = connect({
      host: hostname,
      port: Number(port),
      noDelay: true,
    });
    forward(client, emulator, 'requests');
    forward(emulator, client, 'responses');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    pause: direction => pausedDirections.add(direction),
    resume() {
      pausedDirections.clear();
      bufferedWrites.splice(0).forEach(write => write());
    },
    countOccurrences: (direction, text) =>
      traffic[direction].split(text).length - 1,
    resetCounts: () => Object.assign(traffic, { requests: '', responses: '' }),
    close() {
      sockets.forEach(socket => socket.destroy());
      server.close();
    },
  };
}
