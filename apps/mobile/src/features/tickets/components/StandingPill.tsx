import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlyphName } from '@/components/Glyph';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/theme/roles';
import type { Standing } from '../model/standing';

export const STANDING_LOOKS: Record<Standing, { tone: Tone; icon: GlyphName }> = {
  Active: { tone: 'accent', icon: 'checkmark-circle' },
  Ready: { tone: 'neutral', icon: 'ticket-outline' },
  Checking: { tone: 'warning', icon: 'hourglass-outline' },
  Expired: { tone: 'danger', icon: 'close-circle' },
  Used: { tone: 'danger', icon: 'checkmark-done' },
  Refunded: { tone: 'danger', icon: 'return-down-back' },
};

export function StandingPill({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation('tickets');
  return <Pill label={t(`standing.${standing}`)} {...STANDING_LOOKS[standing]} />;
}
