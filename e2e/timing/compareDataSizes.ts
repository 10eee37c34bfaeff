import { printTable } from '../../benchmarks/measure';
import type { Device } from '../support/Device';

/** Each is used as the bookmark count and, up to its limit of 1,000, the history count. */
const RECORD_COUNTS = [100, 1000, 10_000];
/** Covers the transition and the deferred work that follow an action. */
const FOLLOW_UP_MS = 800;

export type ActionTimer = (
  name: string,
  runAction: () => Promise<unknown>,
) => Promise<void>;

/** Runs the same actions at each data size, and prints the script time of each. */
export async function compareDataSizes<TimedDevice extends Device>(
  title: string,
  openDevice: (recordCount: number) => Promise<TimedDevice>,
  runActions: (device: TimedDevice, timeAction: ActionTimer) => Promise<void>,
): Promise<void> {
  const cellsByAction = new Map<string, string[]>();
  for (const recordCount of RECORD_COUNTS) {
    const device = await openDevice(recordCount);
    const session = await device.page.context().newCDPSession(device.page);
    await session.send('Performance.enable', { timeDomain: 'threadTicks' });

    async function readScriptTime(): Promise<number> {
      await device.page.waitForTimeout(FOLLOW_UP_MS);
      const { metrics } = await session.send('Performance.getMetrics');
      return (
        metrics.find(({ name }) => name === 'ScriptDuration')!.value * 1000
      );
    }

    await runActions(device, async (name, runAction) => {
      const startTime = await readScriptTime();
      await runAction();
      const duration = (await readScriptTime()) - startTime;
      cellsByAction.set(name, [
        ...(cellsByAction.get(name) ?? []),
        duration.toFixed(0),
      ]);
    });
    await device.page.close();
  }
  printTable(`${title}, script time in ms`, [
    ['Action', ...RECORD_COUNTS.map(count => `${count} bookmarks`)],
    ...[...cellsByAction].map(([name, cells]) => [name, ...cells]),
  ]);
}
