import { useEffect, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { announce } from '@/services/announce';

/** Holds an error, and has a screen reader say it. Only a browser does that for the role alone. */
export function Alarm({ says, ...view }: ViewProps & { says: string }): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'web') announce(says);
  }, [says]);
  return <View role="alert" {...view} />;
}
