import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { Page } from '@/components/ui/Page';
import { Card, RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { PaywallModel } from '../hooks/usePaywall';
import { LOCKED_FEATURE_ICONS, LOCKED_FEATURES, type LockedFeature } from '../model/lockedFeatures';

interface PaywallViewProps extends PaywallModel {
  title: string;
  /** The feature that the rider tried to open. */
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
  reloadOffer,
}: PaywallViewProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  return (
    <Page title={title}>
      <Card>
        <IconTile name={feature ? LOCKED_FEATURE_ICONS[feature] : 'sparkles'} />
        <Text preset="heading" role="heading" aria-level={2}>
          {feature ? t(`features.${feature}.pitch`) : t('pitch')}
        </Text>
        {offer === undefined && <Spinner label={t('asking')} />}
        {offer === null && (
          <Notice tone="warning" text={t('noOffer')}>
            <Button compact kind="outline" label={t('common:tryAgain')} onPress={reloadOffer} />
          </Notice>
        )}
        {offer && (
          <>
            <Text secondary>
              <Text preset="display">{offer.price}</Text> {t('perMonth')}
            </Text>
            <Text preset="caption" secondary>
              {t(offer.billed ? 'renews' : 'notBilled')}
            </Text>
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
      </Card>
      <RowGroup title={t('unlocks')}>
        {LOCKED_FEATURES.map((name) => (
          <Row key={name} icon={LOCKED_FEATURE_ICONS[name]} title={t(`features.${name}.name`)} />
        ))}
      </RowGroup>
      <Text preset="caption" secondary centered>
        {t('alwaysFree')}
      </Text>
      <LegalLinks />
    </Page>
  );
}
