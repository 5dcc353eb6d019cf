// React Native's own XMLHttpRequest, and its AbortSignal without `throwIfAborted`.
// eslint-disable-next-line @react-native/no-deep-imports -- no public module installs these globals
import "react-native/Libraries/Core/setUpXHR";

import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

/** What Node has and Hermes lacks. A library that depends on one must fail in tests too. */
const MISSING_MEMBERS: [object, string[]][] = [
  [globalThis, ["Buffer", "crypto", "DecompressionStream"]],
  [Array.prototype, ["toSorted"]],
  [Intl, ["ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"]],
];

beforeAll(async () => {
  // sql.js needs Buffer while it loads.
  await initSqlJs();
  for (const [owner, names] of MISSING_MEMBERS) {
    names.forEach((name) => Reflect.deleteProperty(owner, name));
  }
  // Without this hook, react-native-get-random-values assumes a debugger and uses Math.random.
  Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });
});
