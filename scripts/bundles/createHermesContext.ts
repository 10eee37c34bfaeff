import vm from 'node:vm';

/** What Node has and the Hermes of React Native 0.86 lacks. */
const ABSENT_FEATURES = [
  'globalThis.SharedArrayBuffer',
  'globalThis.Atomics',
  'globalThis.WebAssembly',
  'globalThis.Iterator',
  'Array.prototype.toSorted',
  'Object.groupBy',
  'Map.groupBy',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
];

/** A new context has no `TextDecoder`, `URL`, `Buffer` or `crypto` either. */
export function createHermesContext(globals: object): vm.Context {
  const context = vm.createContext({ TextEncoder, atob, btoa, ...globals });
  vm.runInContext(
    ABSENT_FEATURES.map(feature => `delete ${feature};`).join(''),
    context,
  );
  return context;
}
