import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { joinWithDots } from '@/lib/labels';
import { space } from '@/theme/scales';
import type { StoredTicket } from '../model/storedTicket';
import { directionText, productText, ticketRouteText } from '../model/ticketText';

interface TicketHeadingProps {
  ticket: StoredTicket;
  badge?: ReactNode;
  caption?: string;
  /** For a ticket that is no use any more. */
  faded?: boolean;
}

/** Which ticket this is: its product, riders and route. */
export function TicketHeading({ ticket, badge, caption, faded }: TicketHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.top}>
        {badge}
        <Text preset="captionStrong" secondary>
          {joinWithDots(productText(ticket), directionText(ticket))}
        </Text>
      </View>
      <Text preset="subheading" secondary={faded}>
        {ticketRouteText(ticket)}
      </Text>
      {caption && (
        <Text preset="caption" secondary tabular>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
