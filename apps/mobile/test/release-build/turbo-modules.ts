import { standInModule } from './stand-in-module';
import { SCREEN } from './view-tree';

/** The address that `export-native` compiles in. */
const RELEASE_URL = 'https://rail.invalid/';

/** Modules that only development builds, or only some phones, have. */
const ABSENT =
  /Dev[A-Z]|LogBox|RedBox|Blob|Performance|ObserverCxx|AppleLLM|^(Ex|EX|NativeUnimodule|UIManager)/;

function networking({ platform, serverUrl, emit }) {
  let lastId = 0;
  async function send(id, { method, url, headers, data }) {
    try {
      if (!url.startsWith(RELEASE_URL)) throw new Error('Only the backend can be reached.');
      const response = await fetch(`${serverUrl}/${url.slice(RELEASE_URL.length)}`, {
        method,
        headers,
        body: data.string,
      });
      const text = await response.text();
      emit('didReceiveNetworkResponse', [
        id,
        response.status,
        Object.fromEntries(response.headers),
        url,
      ]);
      emit('didReceiveNetworkData', [id, text]);
      emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message]);
    }
  }
  if (platform === 'android')
    return {
      sendRequest: (method, url, id, headers, data) => send(id, { method, url, headers, data }),
    };
  return {
    sendRequest(request, onCreated) {
      onCreated((lastId += 1));
      void send(lastId, request);
    },
  };
}

function asyncStorage() {
  const entries = new Map();
  const each = (action) => (items, done) => done(void items.forEach(action));
  return {
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, entries.get(key) ?? null]),
      ),
    multiSet: each(([key, value]) => entries.set(key, value)),
    multiRemove: each((key) => entries.delete(key)),
  };
}

/** React Native's and the community's native modules, by name. Worklets are accepted, and never run. */
export function turboModules(phone) {
  const constants = (values) => ({ ...values, getConstants: () => phone.toAppValue(values) });
  const size = { ...SCREEN, scale: 1, fontScale: 1 };
  const install = (name, members) => ({
    installTurboModule: () =>
      (phone.global[name] = standInModule(members, () => phone.toAppValue({}))),
  });
  const linking = { getInitialURL: async () => null };
  const answer = (value) => (callback) => callback(value);
  const known = {
    AccessibilityInfo: {
      isTouchExplorationEnabled: answer(false),
      isReduceMotionEnabled: answer(false),
    },
    AccessibilityManager: {
      getCurrentVoiceOverState: answer(false),
      getCurrentReduceMotionState: answer(false),
    },
    Appearance: { getColorScheme: () => 'light' },
    AppState: constants({ initialAppState: 'active' }),
    DeviceInfo: constants({ Dimensions: { window: size, screen: size } }),
    ExceptionsManager: { reportException: ({ message }) => phone.errors.push(message) },
    IntentAndroid: linking,
    LinkingManager: linking,
    NativeDOMCxx: { getBoundingClientRect: () => Object.values(SCREEN) },
    NativeMicrotasksCxx: { queueMicrotask: (task) => queueMicrotask(phone.guard(task)) },
    NativeIdleCallbacksCxx: { requestIdleCallback: (task) => phone.global.setTimeout(task, 1) },
    Networking: networking(phone),
    PlatformConstants: constants({
      osVersion: '26.0',
      Version: 36,
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    ReanimatedModule: install('__reanimatedModuleProxy', { getSettledUpdates: () => [] }),
    RNCAsyncStorage: asyncStorage(),
    RNCNetInfo: {
      getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }),
    },
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    WorkletsModule: install('__workletsModuleProxy'),
    // AsyncStorage looks for these two first.
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
  };
  return (name) =>
    known[name] === null || (!known[name] && ABSENT.test(name))
      ? null
      : standInModule({ ...constants({}), ...known[name] });
}
