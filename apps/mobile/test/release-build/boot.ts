import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import brand from '../../brand.json';
import { expoGlobal } from './expo-modules';
import { turboModules } from './turbo-modules';
import { createViewTree } from './view-tree';

const EXPORT = join(__dirname, '../../.cache/native');
const ERROR_LEVEL = 3;

/** Takes away what V8 has and Hermes lacks, so that a library's use of it fails here too. */
const LIKE_HERMES = `
  delete Array.prototype.toSorted; delete Object.groupBy; delete Map.groupBy;
  for (const name of ['console', 'Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly']) delete globalThis[name];
  for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) delete Intl[name];
  globalThis.TextEncoder = class { encode(text) { return Uint8Array.from(encodeUtf8(text)); } };`;

/** Runs the JavaScript that `export-native` wrote, whole and unchanged, over stand-in native modules. */
export async function bootReleaseBuild(options) {
  const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT, 'metadata.json')));
  const filename = join(EXPORT, fileMetadata[options.platform].bundle);
  /** Libraries take only objects of the app's own realm for plain ones. */
  const toAppValue = (value) => runInContext('JSON', global).parse(JSON.stringify(value));
  const views = createViewTree(toAppValue);
  const errors = [];
  const timers = new Set();
  let closed = false;

  const guard =
    (task) =>
    (...args) => {
      try {
        if (!closed) task(...args);
      } catch (error) {
        errors.push(error.stack);
      }
    };
  const timer =
    (start) =>
    (task, ...args) => {
      const id = Number(start(guard(task), ...args));
      timers.add(id);
      return id;
    };
  const global = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    HermesInternal: { hasPromise: () => true },
    nativeFabricUIManager: views.uiManager,
    nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && errors.push(message),
    nativePerformanceNow: () => performance.now(),
    __nativeComponentRegistry__hasComponent: () => true,
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: (task) => global.setTimeout(() => task(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    encodeUtf8: (text) => Buffer.from(text ?? ''),
    atob,
    btoa,
  });
  const emit = guard((...event) => global.__rctDeviceEventEmitter.emit(...event));
  const phone = { ...options, global, errors, guard, emit, toAppValue };
  const findModule = turboModules(phone);
  global.nativeModuleProxy = new Proxy(
    {},
    { get: (made, name) => (made[name] ??= findModule(name)) },
  );
  global.expo = await expoGlobal(phone);

  runInContext(LIKE_HERMES, global);
  guard(() => {
    runInContext(readFileSync(filename, 'utf8'), global, { filename });
    global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  })();
  global.setInterval(views.layOut, 50);

  return {
    ...views,
    errors,
    openLink: (path) => emit('url', { url: `${brand.scheme}:/${path}` }),
    close() {
      closed = true;
      timers.forEach(clearTimeout);
    },
  };
}
