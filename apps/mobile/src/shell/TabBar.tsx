import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';

export const TAB_ICONS = {
  index: 'train',
  radar: 'radio',
  tickets: 'ticket',
  passport: 'ribbon',
  settings: 'settings',
} as const;

export function TabBar({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactElement {
  const { t } = useTranslation();
  const { card, accent, inkSoft, hairline, shadowOverMap } = useThemeColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: card, borderColor: hairline, boxShadow: shadowOverMap },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const active = index === state.index;
        const color = active ? accent : inkSoft;
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={t(`tabs.${name}`)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={active ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
            <Text preset="small" color={color} maxFontSizeMultiplier={1} style={styles.label}>
              {t(`tabs.${name}`)}
            </Text>
            <View style={[styles.mark, active && { backgroundColor: accent }]} />
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 66,
    paddingHorizontal: space.sm,
    borderRadius: radii.lead,
    borderWidth: StyleSheet.hairlineWidth,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: space.xs },
  // Five labels cannot grow side by side, so they keep one size, as in the system's own tab bars.
  label: { fontSize: 11, lineHeight: 14 },
  mark: { width: 18, height: 4, borderRadius: radii.pill },
});
