/**
 * Imports that the web build leaves out, by the library that makes them. Each leads to a large
 * part that only development uses, or that the library exports and nothing here takes.
 * The phone builds keep them all: the browser tests run this build, and no test runs those.
 */
const NEVER_RUN = {
  // Calls go over XMLHttpRequest.
  axios: /^\.\/fetch\.js$/,
  'expo-router': /^\.\/(views\/Sitemap|toolbar|stack-utils\/toolbar\/StackToolbar)$/,
  'expo-sqlite': /^expo\/devtools$/,
  'react-native-gesture-handler': /^\.\/components\/(Swipeable|DrawerLayout|Pressable)$/,
  'react-native-reanimated':
    /\/(defaultAnimations|defaultTransitions|screenTransition|workletsVersion|(animation|transition)\/\w+\.web)$/,
  'react-native-svg': /^\.\/(xml$|elements\/filters\/)/,
  'react-native-web': /^\.\/exports\/(CheckBox|Picker|ProgressBar|Touchable)/,
};

module.exports = (importingFile, name) =>
  Object.entries(NEVER_RUN).some(
    ([library, parts]) => parts.test(name) && importingFile.split(/[\\/]/).includes(library),
  );
