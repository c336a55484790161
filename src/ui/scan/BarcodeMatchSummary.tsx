import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import type { BarcodeMatch, BarcodeStatus } from '@/core/barcodes';
import type { CollectionRecord } from '@/core/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { OwnedRecordList } from '@/ui/record/OwnedRecordList';
import type { ColorName } from '@/ui/tokens';

const STATUS_STYLES: Record<BarcodeStatus, { icon: IconComponent; color: ColorName }> = {
  owned: { icon: CircleCheck, color: 'success' },
  otherPressingOwned: { icon: Layers, color: 'accentText' },
  undetermined: { icon: Hourglass, color: 'text' },
  barcodeNotOwned: { icon: CircleMinus, color: 'text' },
  notOwned: { icon: CircleMinus, color: 'text' },
};

/** Returns the sentences that say what the lookup could not check. */
function getCaveat({ status, pendingRecordCount, manualRecordCount }: BarcodeMatch): string {
  if (status === 'owned' || status === 'otherPressingOwned') return '';
  if (status === 'undetermined') {
    return pendingRecordCount > 0
      ? i18n.t('scan.pendingRecords', { count: pendingRecordCount })
      : i18n.t('scan.collectionLoading');
  }
  const sentences = [
    status === 'barcodeNotOwned' && i18n.t('scan.otherPressingPossible'),
    manualRecordCount > 0 && i18n.t('scan.manualRecords', { count: manualRecordCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

function formatCopy({ country, variant, shelf_location }: CollectionRecord): string {
  return joinDetails([country, variant, shelf_location]);
}

/** Says whether the user owns the scanned record, and lists the records that match. */
export function BarcodeMatchSummary({ barcode, match }: { barcode: string; match: BarcodeMatch }) {
  const { t } = useTranslation();
  const { icon, color } = STATUS_STYLES[match.status];
  const statusText = t(`scan.status.${match.status}`);
  const caveat = getCaveat(match);
  const { copies, otherPressings } = match;
  const bestMatches = copies.length > 0 ? copies : otherPressings;

  useAnnouncement(statusText);

  return (
    <Column gap="sm">
      <Row gap="md">
        <Icon icon={icon} size={32} color={color} />
        <Column isFlexible>
          <AppText role="heading" variant="heading" color={color}>
            {statusText}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {barcode}
          </AppText>
        </Column>
      </Row>
      {!!caveat && <AppText color="textMuted">{caveat}</AppText>}
      {bestMatches.length > 0 && <OwnedRecordList records={bestMatches} getDetail={formatCopy} />}
      {copies.length > 0 && otherPressings.length > 0 && (
        <Section title={t('scan.otherPressings')}>
          <OwnedRecordList records={otherPressings} getDetail={formatCopy} />
        </Section>
      )}
    </Column>
  );
}
