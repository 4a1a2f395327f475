import type { StopChangeHint } from '@rail/shared/schemas/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { hintLabel } from '@/components/rail/trainLabels';
import type { StationIndex } from '@/api/stations';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { EvidenceSheet } from './EvidenceSheet';

interface HintBannerProps {
  /** The one that matters most to the rider comes first. */
  hints: StopChangeHint[];
  railway: StationIndex;
}

/** Says at once that a stop may change, however far down the list it is. A tap shows the runs. */
export function HintBanner({ hints, railway }: HintBannerProps): ReactElement | null {
  const { t } = useTranslation('journey');
  const { ink, fill } = useThemeColors().tones.hint;
  const [open, setOpen] = useState(false);
  const [first, ...others] = hints;
  if (!first) return null;
  return (
    <>
      <PressableScale
        accessibilityHint={t('hint.open')}
        onPress={() => setOpen(true)}
        style={[styles.banner, { backgroundColor: fill, borderColor: ink }]}
      >
        <View style={styles.text}>
          <Text preset="captionStrong" color={ink}>
            {hintLabel(first, railway).text}
          </Text>
          <Text preset="caption" color={ink}>
            {others.length > 0
              ? t('hint.others', { count: others.length })
              : t('hint.basis', { count: first.evidenceCount, runs: first.runs.length })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color={ink} />
      </PressableScale>
      {open && <EvidenceSheet hints={hints} railway={railway} onClose={() => setOpen(false)} />}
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
