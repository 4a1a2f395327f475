import { Tabs } from 'expo-router/js-tabs';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabBarHeightContext } from '@/components/ui/Page';
import { ActiveTicketBar } from '@/features/tickets';
import { inViewScreenLayout } from '@/lib/screenInView';
import { MAX_CONTENT_WIDTH, space } from '@/theme/scales';
import { TabBar, TAB_ICONS } from './TabBar';

/** The five tabs, with the tab bar and any Active ticket floating over them. */
export function TabsLayout(): ReactElement | null {
  const { t } = useTranslation();
  const [barHeight, setBarHeight] = useState(80);
  const [seen, setSeen] = useState(useNavigation().isFocused);
  useFocusEffect(useCallback(() => setSeen(true), []));
  // A page opened by a link does not wait for a board that lies unseen behind it.
  if (!seen) return null;
  return (
    <TabBarHeightContext value={barHeight}>
      <Tabs
        screenLayout={inViewScreenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation, insets }) => (
          <View
            role="navigation"
            aria-label={t('tabs.label')}
            // Under another screen, a browser gives it no height.
            onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height || barHeight)}
            style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, space.md) }]}
          >
            <ActiveTicketBar />
            <TabBar state={state} navigation={navigation} />
          </View>
        )}
      >
        {Object.keys(TAB_ICONS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
});
