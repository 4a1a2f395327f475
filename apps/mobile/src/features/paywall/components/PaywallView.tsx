import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { GlyphTile } from '@/components/Glyph';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Panel, RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Waiting } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import type { PaywallModel } from '../hooks/usePaywall';
import { LOCKED, LOCKED_FEATURES, type LockedFeature } from '../model/locks';

interface PaywallViewProps extends PaywallModel {
  title: string;
  /** What the rider was reaching for. */
  feature?: LockedFeature;
}

export function PaywallView({
  title,
  feature,
  offer,
  busy,
  problem,
  subscribe,
  restore,
  askAgain,
}: PaywallViewProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  return (
    <Page title={title}>
      <Panel>
        <GlyphTile name={feature ? LOCKED[feature] : 'sparkles'} />
        <Words preset="heading" role="heading" aria-level={2}>
          {feature ? t(`features.${feature}.pitch`) : t('pitch')}
        </Words>
        {offer === undefined && <Waiting label={t('asking')} />}
        {offer === null && (
          <Notice tone="warning" text={t('noOffer')}>
            <Button compact kind="outline" label={t('common:tryAgain')} onPress={askAgain} />
          </Notice>
        )}
        {offer && (
          <>
            <Words soft>
              <Words preset="display">{offer.price}</Words> {t('perMonth')}
            </Words>
            <Words preset="caption" soft>
              {t(offer.billed ? 'renews' : 'notBilled')}
            </Words>
          </>
        )}
        <Notice icon="ticket" text={t('faresSeparate')} />
        {problem && <Notice tone="danger" text={t(problem)} />}
        <Button
          label={t('subscribe')}
          disabled={!offer}
          busy={busy === 'subscribe'}
          onPress={subscribe}
        />
        <Button
          compact
          kind="plain"
          label={t('restore')}
          busy={busy === 'restore'}
          onPress={restore}
        />
      </Panel>
      <RowGroup title={t('unlocks')}>
        {LOCKED_FEATURES.map((name) => (
          <Row key={name} icon={LOCKED[name]} title={t(`features.${name}.name`)} />
        ))}
      </RowGroup>
      <Words preset="caption" soft centered>
        {t('alwaysFree')}
      </Words>
    </Page>
  );
}
