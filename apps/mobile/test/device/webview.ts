// A view that keeps the web view's props, so that a test can play the page's part.
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }) => require('react').createElement('WebView', props),
}));
