import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { openPassport } from '@/lib/navigation';
import { useMyTrainLegs } from '@/storage/myTrain';
import { useThemeColors, type Tone } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, space } from '@/theme/scales';
import { clearBannerMessages, useBannerMessages } from '../announcements';
import { RIDE_TOPIC } from '../model/messages';
import { openMyTrain } from '../openMyTrain';

const TONES_BY_URGENCY: Tone[] = ['danger', 'warning', 'accent'];

/** News of the pinned train, above every screen. It moves the screen down, and so covers nothing. */
export function MyTrainBanner(): ReactElement | null {
  const { t } = useTranslation('myTrain');
  const { tones } = useThemeColors();
  const { top } = useSafeAreaInsets();
  const { messages } = useBannerMessages();
  const legs = useMyTrainLegs();
  if (messages.length === 0) return null;

  const urgent = TONES_BY_URGENCY.find((tone) => messages.some((message) => message.tone === tone));
  const { ink, fill } = tones[urgent ?? 'neutral'];
  const open = (): void => {
    clearBannerMessages();
    if (messages.every(({ topic }) => topic === RIDE_TOPIC)) openPassport();
    else openMyTrain(legs);
  };
  return (
    <View
      role="region"
      aria-label={t('news.label')}
      // The screen below leaves room for the status bar too. That room goes under the banner.
      style={[styles.banner, { backgroundColor: fill, paddingTop: top, marginBottom: -top }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PressableScale onPress={open} style={styles.messages}>
          {messages.map(({ topic, title, text }) => (
            <View key={topic}>
              <Text preset="captionStrong" color={ink}>
                {title}
              </Text>
              {text && (
                <Text preset="caption" color={ink} tabular>
                  {text}
                </Text>
              )}
            </View>
          ))}
        </PressableScale>
        <IconButton icon="close" label={t('news.dismiss')} onPress={clearBannerMessages} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { maxHeight: '33%', zIndex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  messages: { flex: 1, gap: space.xs, paddingVertical: space.sm },
});
