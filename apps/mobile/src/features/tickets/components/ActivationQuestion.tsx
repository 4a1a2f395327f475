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
  const localTime = useTicketing()?.localTime;
  const tickets = ready.map(({ ticket }) => ticket);
  const { riders, mixedRoutes, running } = planOf(tickets, all);
  const windows = tickets.map((ticket) => ({
    ticket,
    ...windowOf(ticket, nowMs, localTime ?? ticket.expiresAt),
  }));
  const soonest = windows.reduce((one, other) =>
    Date.parse(other.endsAt) < Date.parse(one.endsAt) ? other : one,
  );
  const endTogether = windows.every(({ endsAt }) => endsAt === soonest.endsAt);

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
            {t(endTogether ? 'activate.until' : 'activate.firstEnds')}
          </Words>
          <Words preset="display" color={accent} figures>
            {momentText(soonest.endsAt, nowMs)}
          </Words>
          <Words preset="caption" soft>
            {soonest.cutShort
              ? t('activate.cutShort')
              : t('activate.window', { span: spanText(soonest.ticket.activeMinutes * 60_000) })}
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
        {windows.map(({ ticket, endsAt }) => (
          <Row
            key={ticket.id}
            icon="ticket-outline"
            title={routeText(ticket)}
            caption={`${productText(ticket)} · ${t('span.until', { time: momentText(endsAt, nowMs) })}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
