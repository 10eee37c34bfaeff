/** What the app has drawn and requested through the stubbed native side. */
export interface NativeHost {
  /** The globals that React Native's C++ core installs before the bundle runs. */
  globals: Record<string, unknown>;
  renderedTexts: string[];
  errors: unknown[];
  stop(): void;
}

const SCREEN = { width: 192, height: 192, scale: 2, fontScale: 1 };
const SAFE_AREA = {
  frame: { x: 0, y: 0, ...SCREEN },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

type EventHandler = (target: object, type: string, payload: object) => void;

/** An object whose other members are functions that do nothing and return `{}`. */
function createStub(members: object = {}): object {
  return new Proxy(members, {
    get: (target, name) =>
      name in target ? Reflect.get(target, name) : () => ({}),
  });
}

function createConstantsStub(constants: object, members: object = {}): object {
  return createStub({ getConstants: () => constants, ...members });
}

/** The native modules whose results decide what the first screen shows. */
function createNativeModules(errors: unknown[]): Record<string, object> {
  return {
    AccessibilityInfo: createStub({
      isTouchExplorationEnabled: (resolve: (isEnabled: boolean) => void) =>
        resolve(false),
    }),
    Appearance: createStub({ getColorScheme: () => 'dark' }),
    BrowsingData: createStub({ clear: async () => {} }),
    DeviceInfo: createConstantsStub({
      Dimensions: { window: SCREEN, screen: SCREEN },
    }),
    ExceptionsManager: createStub({
      reportException: (error: unknown) => errors.push(error),
    }),
    IntentAndroid: createStub({ getInitialURL: async () => null }),
    NativeMicrotasksCxx: { queueMicrotask },
    // Without members, every flag has its default value.
    NativeReactNativeFeatureFlagsCxx: {},
    NativePerformanceCxx: createStub({ now: () => performance.now() }),
    PlatformConstants: createConstantsStub({
      Version: 30,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    RNAsyncStorage: createStub({
      getKeys: async () => [],
      getValues: async () => [],
    }),
    RNCNetInfo: createStub({
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    }),
    WatchDevice: createStub({
      isScreenRound: () => true,
      hasWebView: () => false,
    }),
  };
}

/** Stubs enough of Android for a release bundle to render its first screen. */
export function createNativeHost(): NativeHost {
  const renderedTexts: string[] = [];
  const errors: unknown[] = [];
  const timers: NodeJS.Timeout[] = [];
  const nativeModules = createNativeModules(errors);
  let dispatchEvent: EventHandler;

  function startTimer(callback: () => void, delayMs = 0): NodeJS.Timeout {
    const timer = setTimeout(callback, delayMs);
    timers.push(timer);
    return timer;
  }

  const globals = {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    __turboModuleProxy: (name: string) => nativeModules[name] ?? createStub(),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: createStub(),
    __reanimatedModuleProxy: createStub(),
    nativeModuleProxy: {},
    nativeFabricUIManager: createStub({
      registerEventHandler(handler: EventHandler) {
        dispatchEvent = handler;
      },
      createNode(
        _tag: number,
        viewName: string,
        _rootTag: number,
        props: { text: string },
        target: object,
      ) {
        if (viewName === 'RNCSafeAreaProvider') {
          startTimer(() => dispatchEvent(target, 'topInsetsChange', SAFE_AREA));
        }
        if (viewName === 'RCTRawText') {
          renderedTexts.push(props.text);
        }
        return {};
      },
    }),
    setTimeout: startTimer,
    setInterval: startTimer,
    requestAnimationFrame: () => 0,
    cancelAnimationFrame: () => {},
    clearTimeout,
    clearInterval: clearTimeout,
  };
  return {
    globals,
    renderedTexts,
    errors,
    stop: () => timers.forEach(clearTimeout),
  };
}
