import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { fixedColors } from '@/theme/colors';
import { radii } from '@/theme/scales';
import { RefetchTicketsButton } from '../components/RefetchTicketsButton';
import type { StoredTicket } from '../model/storedTicket';
import { BarcodeSvg } from './BarcodeSvg';
import { cachedBarcodeDrawing, prepareBarcode, type BarcodeResult } from './prepareBarcode';

/** The white margin that a scanner needs on each side, in modules. */
const QUIET_ZONE = 4;

interface BarcodeProps {
  ticket: StoredTicket;
  maxWidth: number;
  maxHeight: number;
}

/** A ticket's barcode, black on white in both themes, or why it cannot be shown. */
export function Barcode({ ticket, maxWidth, maxHeight }: BarcodeProps): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const [tries, setTries] = useState(0);
  const [last, setLast] = useState<{ id: string; result: BarcodeResult }>();
  const cached = cachedBarcodeDrawing(ticket);
  useEffect(() => {
    if (cached) return;
    let current = true;
    void prepareBarcode(ticket).then((result) => current && setLast({ id: ticket.id, result }));
    return () => void (current = false);
  }, [ticket, tries, cached]);

  const result = cached ?? (last?.id === ticket.id ? last.result : undefined);
  if (!result)
    return <ActivityIndicator aria-hidden style={{ height: Math.min(maxWidth, maxHeight) }} />;
  if (typeof result === 'string') {
    return (
      <Notice tone="danger" icon="alert-circle" text={t(`barcode.${result}`)}>
        {result === 'lost' || result === 'unavailable' ? (
          <RefetchTicketsButton />
        ) : (
          <Button compact label={t('common:tryAgain')} onPress={() => setTries(tries + 1)} />
        )}
      </Notice>
    );
  }

  const fit = Math.min(
    maxWidth / (result.width + 2 * QUIET_ZONE),
    maxHeight / (result.height + 2 * QUIET_ZONE),
  );
  // Whole pixels keep every module the same size.
  const moduleSize = Math.max(1, Math.floor(fit * PixelRatio.get())) / PixelRatio.get();
  return (
    <View
      accessible
      role="img"
      aria-label={t('barcode.label', { format: ticket.barcodeFormat })}
      style={[styles.paper, { padding: QUIET_ZONE * moduleSize }]}
    >
      <BarcodeSvg {...result} moduleSize={moduleSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', borderRadius: radii.sm / 2, backgroundColor: fixedColors.white },
});
