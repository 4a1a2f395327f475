import { useEffect, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { announce } from '@/platform/announce';

/** Holds an error, and has a screen reader say it. Only a browser does that for the role alone. */
export function ErrorAnnouncer({
  message,
  ...view
}: ViewProps & { message: string }): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'web') announce(message);
  }, [message]);
  return <View role="alert" {...view} />;
}
