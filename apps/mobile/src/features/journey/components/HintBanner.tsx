import type { StopChangeHint } from '@rail/shared/calls/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { hintLabel } from '@/features/departures/model/trainWords';
import type { Railway } from '@/services/railway';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { EvidenceSheet } from './EvidenceSheet';

interface HintBannerProps {
  /** The one that matters most to the rider comes first. */
  hints: StopChangeHint[];
  railway: Railway;
}

/** Says at once that a stop may change, however far down the list it is. A tap shows the runs. */
export function HintBanner({ hints, railway }: HintBannerProps): ReactElement | null {
  const { t } = useTranslation('journey');
  const { ink, fill } = useRoles().tones.hint;
  const [open, setOpen] = useState(false);
  const [first, ...others] = hints;
  if (!first) return null;
  return (
    <>
      <Touch
        accessibilityHint={t('hint.open')}
        onPress={() => setOpen(true)}
        style={[styles.banner, { backgroundColor: fill, borderColor: ink }]}
      >
        <View style={styles.words}>
          <Words preset="captionStrong" color={ink}>
            {hintLabel(first, railway).text}
          </Words>
          <Words preset="caption" color={ink}>
            {others.length > 0
              ? t('hint.others', { count: others.length })
              : t('hint.basis', { count: first.evidenceCount, runs: first.runs.length })}
          </Words>
        </View>
        <Glyph name="chevron-forward" size={18} color={ink} />
      </Touch>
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
    borderRadius: corner.md,
  },
  words: { flex: 1 },
});
