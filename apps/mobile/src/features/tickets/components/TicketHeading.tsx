import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { space } from '@/theme/scales';
import type { HeldTicket } from '../model/heldTicket';
import { productText, routeText } from '../model/wording';

interface TicketHeadingProps {
  ticket: HeldTicket;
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
        <Words preset="captionStrong" soft>
          {productText(ticket)}
        </Words>
      </View>
      <Words preset="subheading" soft={faded}>
        {routeText(ticket)}
      </Words>
      {caption && (
        <Words preset="caption" soft figures>
          {caption}
        </Words>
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
