import { setTimeout as sleep } from 'node:timers/promises';
import vm from 'node:vm';
import type { Bundle, BundleModule } from './buildBundle';
import { createHermesContext } from './createHermesContext';
import { createNativeHost } from './createNativeHost';

const RENDER_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Wraps each module factory, to record the ids of those that run. */
const DEFINE_TRACKED_MODULE = `
  var evaluatedIds = new Set();
  function defineTrackedModule(factory, id, dependencies) {
    __d((...parameters) => {
      evaluatedIds.add(id);
      factory(...parameters);
    }, id, dependencies);
  }`;

/** Runs `rootName` until it draws `expectedText`, and returns the modules evaluated by then. */
export async function renderFirstScreen(
  bundle: Bundle,
  rootName: string,
  expectedText: string,
): Promise<BundleModule[]> {
  const host = createNativeHost();
  const context = createHermesContext(host.globals);
  vm.runInContext(DEFINE_TRACKED_MODULE, context);
  vm.runInContext(
    bundle.code.replace(/^__d\(/gm, 'defineTrackedModule('),
    context,
    bundle.filePath,
  );
  context.RN$AppRegistry.runApplication(rootName, {
    rootTag: 1,
    fabric: true,
    initialProps: {},
  });

  const deadline = Date.now() + RENDER_TIMEOUT_MS;
  while (
    !host.renderedTexts.includes(expectedText) &&
    host.errors.length === 0 &&
    Date.now() < deadline
  ) {
    await sleep(POLL_INTERVAL_MS);
  }
  host.stop();
  if (host.errors.length > 0 || !host.renderedTexts.includes(expectedText)) {
    const { errors, renderedTexts } = host;
    throw new Error(
      `${rootName} did not draw "${expectedText}": ${JSON.stringify({ renderedTexts, errors })}`,
    );
  }
  return bundle.modules.filter(({ id }) => context.evaluatedIds.has(id));
}
