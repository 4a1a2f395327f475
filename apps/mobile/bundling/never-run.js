/**
 * Imports that a release build leaves out, by the library that makes them. Each leads to a large
 * part that only development uses, or that the library exports and nothing here takes.
 */
const EVERYWHERE = {
  'expo-router': /^@expo\/ui\/jetpack-compose$/,
  'expo-sqlite': /^expo\/devtools$/,
  'expo-symbols': /^\.\/symbols\.json$/,
  'react-native-gesture-handler': /^\.\/components\/(Swipeable|DrawerLayout|Pressable)$/,
  'react-native-reanimated':
    /\/(defaultAnimations|defaultTransitions|screenTransition|workletsVersion)$/,
  'react-native-svg': /^\.\/(xml$|elements\/filters\/)/,
};

const ON_THE_WEB = {
  // Calls go over XMLHttpRequest.
  axios: /^\.\/fetch\.js$/,
  'expo-router': /^\.\/(views\/Sitemap|toolbar|stack-utils\/toolbar\/StackToolbar)$/,
  'react-native-reanimated': /\/(animation|transition)\/\w+\.web$/,
  'react-native-web': /^\.\/exports\/(CheckBox|Picker|ProgressBar|Touchable)/,
};

module.exports = (importingFile, name, platform) =>
  [EVERYWHERE, platform === 'web' && ON_THE_WEB]
    .flatMap(Object.entries)
    .some(([library, parts]) => parts.test(name) && importingFile.split(/[\\/]/).includes(library));
