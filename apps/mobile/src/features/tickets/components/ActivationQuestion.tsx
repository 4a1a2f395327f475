import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Panel, RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Words } from '@/components/Words';
import { momentText } from '@/features/departures/model/times';
import { useServerNow } from '@/services/serverClock';
import { useTicketing } from '@/services/ticketing';
import { useRoles } from '@/theme/roles';
import { planOf, windowOf } from '../model/activationPlan';
import type { JudgedTicket } from '../model/standing';
import { productText, routeText, spanText } from '../model/wording';

interface ActivationQuestionProps {
  ready: JudgedTicket[];
  all: JudgedTicket[];
}

/** What would start, when it would end, and any reason to think twice. */
export function ActivationQuestion({ ready, all }: ActivationQuestionProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent } = useRoles();
  const nowMs = useServerNow(1000);
  const zone = useTicketing();
  const tickets = ready.map(({ ticket }) => ticket);
  const { riders, mixedRoutes, running } = planOf(tickets, all);
  const windows = tickets.map((ticket) => ({
    ticket,
    ...windowOf(ticket, nowMs, zone),
    span: spanText(ticket.activeMinutes * 60_000),
  }));
  const soonest = windows.reduce((one, other) => (other.endsMs < one.endsMs ? other : one));
  const endTogether = windows.every(({ endsMs }) => endsMs === soonest.endsMs);

  return (
    <>
      <Panel>
        <Words preset="heading" role="heading" aria-level={2}>
          {t('activate.summary', {
            tickets: t('count', { count: tickets.length }),
            riders: t('riders', { count: riders }),
          })}
        </Words>
        <View accessible>
          <Words preset="captionStrong" soft>
            {soonest.endsAt
              ? t(endTogether ? 'activate.until' : 'activate.firstEnds')
              : t('activate.lasts')}
          </Words>
          <Words preset="display" color={accent} figures>
            {soonest.endsAt ? momentText(soonest.endsAt, nowMs) : soonest.span}
          </Words>
          <Words preset="caption" soft>
            {soonest.cutShort
              ? t('activate.cutShort')
              : t(soonest.endsAt ? 'activate.window' : 'activate.startsNow', {
                  span: soonest.span,
                })}
          </Words>
        </View>
      </Panel>
      <Notice
        icon="lock-closed"
        title={t('activate.irreversible')}
        text={t('activate.irreversibleText')}
      />
      {running && (
        <Notice
          tone="warning"
          icon="warning"
          text={t(
            running.standing === 'Active' ? 'activate.alreadyActive' : 'activate.maybeActive',
            {
              route: routeText(running.ticket),
            },
          )}
        />
      )}
      {mixedRoutes && <Notice tone="warning" icon="warning" text={t('activate.mixedRoutes')} />}
      <RowGroup>
        {windows.map(({ ticket, endsAt, span }) => (
          <Row
            key={ticket.id}
            icon="ticket-outline"
            title={routeText(ticket)}
            caption={`${productText(ticket)} · ${endsAt ? t('span.until', { time: momentText(endsAt, nowMs) }) : t('activate.for', { span })}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
