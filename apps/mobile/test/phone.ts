import { join } from 'node:path';
import { network } from './hardware';

// The library is loaded inside each test, where it could not add its own hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

let running;

function textOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(textOutsideText);
}

/** Ends the app as the system would. What it stored stays. */
function closeApp() {
  const close = running;
  running = undefined;
  close?.();
}

/** A phone with nothing stored on it. */
export function newPhone() {
  try {
    closeApp();
  } finally {
    globalThis.phoneHardware = {};
  }
}

afterEach(newPhone);

/** Records each call, and fails it while the phone has no network. */
function interceptRequests() {
  const axios = require('axios');
  const overHttp = axios.getAdapter('http');
  const connection = network();
  let closed = false;
  require('@/api/client').httpClient.defaults.adapter = (config) => {
    // A closed app hears nothing more, and so writes nothing more.
    const unlessClosed = (outcome) => (closed ? new Promise(() => {}) : outcome);
    connection.requests.push(config);
    const reply = connection.online ? overHttp(config) : Promise.reject(new Error('Network Error'));
    return reply.then(
      () => unlessClosed(reply),
      () => unlessClosed(reply),
    );
  };
  return () => (closed = true);
}

/**
 * Starts the whole app afresh against a real server, and gives the testing library that draws it.
 * The app's modules are new each time, so `require` any that a test needs after this call.
 */
export function openApp(serverUrl, location = '/') {
  closeApp();
  jest.resetModules();
  jest.doMock('@/platform/serverAddress', () => ({ SERVER_URL: serverUrl }));
  const library = require('@testing-library/react-native/pure');
  const { getMockContext } = require('expo-router/testing-library');
  const { ExpoRoot } = require('expo-router');
  const stopIntercepting = interceptRequests();

  // Replies come over real sockets, at moments that no `act` can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // A wait can include the first compilation of a lazily loaded screen.
  library.configure({ asyncUtilTimeout: 120_000 });
  const context = getMockContext(join(__dirname, '../app'));
  const screen = library.render(require('react').createElement(ExpoRoot, { context, location }));
  const { queryClient } = require('@/api/queryClient');
  running = () => {
    const lastDrawn = screen.toJSON();
    stopIntercepting();
    screen.unmount();
    queryClient.clear();
    // A phone cannot draw text outside `Text`, and a browser hides that mistake.
    expect(textOutsideText(lastDrawn)).toEqual([]);
  };

  return {
    ...library,
    screen,
    /** Taps the control with this accessible name, once it is there. */
    tap: async (name, role = 'button') =>
      library.fireEvent.press(await screen.findByRole(role, { name })),
    type: async (label, text) =>
      library.fireEvent.changeText(await screen.findByLabelText(label), text),
  };
}

/** Airplane mode, off or on. */
export function setOnline(online) {
  network().online = online;
  network().listeners.forEach((listener) => listener({ isConnected: online }));
}
