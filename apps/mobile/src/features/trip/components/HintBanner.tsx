import { isStrongHint } from '@rail/shared/rules/hints';
import type { StopChangeHint } from '@rail/shared/schemas/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { hintReason } from '@/components/rail/hintText';
import { hintLabel } from '@/components/rail/trainLabels';
import type { StationIndex } from '@/api/stations';
import { joinWithCommas } from '@/lib/labels';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { EvidenceSheet } from './EvidenceSheet';

const hintKey = ({ kind, stationId }: StopChangeHint): string => `${kind} ${stationId}`;

interface HintBannerProps {
  /** The one that matters most to the rider comes first. */
  hints: StopChangeHint[];
  outdated: boolean;
  stationIndex: StationIndex;
}

/** Shows the strong hints at once, however far down the list their stops are. */
export function HintBanner({
  hints,
  outdated,
  stationIndex,
}: HintBannerProps): ReactElement | null {
  const { t } = useTranslation('hints');
  const { ink, fill } = useThemeColors().tones.hint;
  const [openKeys, setOpenKeys] = useState<string[]>([]);
  const strong = hints.filter(isStrongHint);
  const [first, ...others] = strong;
  // An open sheet follows its hints as they change, also when one becomes weak.
  const opened = hints.filter((hint) => openKeys.includes(hintKey(hint)));
  if (openKeys.length > 0 && opened.length === 0) setOpenKeys([]);
  return (
    <>
      {first && (
        <PressableScale
          accessibilityHint={t('banner.open')}
          onPress={() => setOpenKeys(strong.map(hintKey))}
          style={[styles.banner, { backgroundColor: fill, borderColor: ink }]}
        >
          <View style={styles.text}>
            <Text preset="captionStrong" color={ink}>
              {hintLabel(first, stationIndex).text}
            </Text>
            <Text preset="caption" color={ink}>
              {joinWithCommas(
                hintReason(first, stationIndex.stationName(first.stationId)),
                others.length > 0 && t('banner.others', { count: others.length }),
              )}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color={ink} />
        </PressableScale>
      )}
      {opened.length > 0 && (
        <EvidenceSheet
          hints={opened}
          outdated={outdated}
          stationIndex={stationIndex}
          onClose={() => setOpenKeys([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
