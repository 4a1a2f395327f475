import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SvgMap } from './SvgMap';
import { GoogleMap } from './GoogleMap';

/** Google's map crashes in a build that has no key for it. */
export default Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] ? GoogleMap : SvgMap;
