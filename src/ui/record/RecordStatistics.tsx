import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canRegrade } from '@/core/marketLocks';
import type { SpinStatistics } from '@/core/spinStatistics';
import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { GradeSheet } from '@/ui/components/GradePicker';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { formatLastPlayed } from '@/ui/listening/formatLastPlayed';
import { showErrorToast, showToast } from '@/ui/toast';
import { SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface RecordStatisticsProps {
  record: CollectionRecord;
  spinStatistics: SpinStatistics | undefined;
}

/** Both grades, which a tap changes, with the spin count and the latest spin. */
export function RecordStatistics({ record, spinStatistics }: RecordStatisticsProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row style={styles.cellPair}>
        <GradeCell record={record} kind="media" />
        <GradeCell record={record} kind="sleeve" />
      </Row>
      <Row style={styles.cellPair}>
        <SpinCell label={t('record.spins')} value={formatNumber(spinStatistics?.spinCount ?? 0)} />
        <SpinCell
          label={t('record.lastPlayed')}
          value={
            spinStatistics ? formatLastPlayed(spinStatistics.lastSpin) : t('record.neverPlayed')
          }
        />
      </Row>
    </Card>
  );
}

function GradeCell({ record, kind }: { record: CollectionRecord; kind: 'media' | 'sleeve' }) {
  const { t } = useTranslation();
  const { records } = useRepositories();
  const [isOpen, setIsOpen] = useState(false);
  const fieldName = `${kind}_grade` as const;
  const grade = record[fieldName];
  const title = t(`common.grade.${kind}Title`);
  const isLocked = !canRegrade(record);
  return (
    <>
      <Touchable
        aria-label={`${title}: ${grade ?? t('common.grade.ungraded')}`}
        onPress={() =>
          isLocked ? showToast({ message: t('record.form.reservedHint') }) : setIsOpen(true)
        }
        style={styles.cell}
      >
        <AppText variant="caption" color="textMuted">
          {t(`common.grade.${kind}`)}
        </AppText>
        <Row style={styles.grade}>
          <AppText variant="heading">{grade ?? '—'}</AppText>
          <Icon icon={isLocked ? Lock : ChevronDown} size={16} color="accentText" />
        </Row>
      </Touchable>
      <GradeSheet
        kind={kind}
        title={title}
        value={grade}
        isRequired={record.market_state === 'listed'}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onChange={(newGrade) =>
          records.update(record, { [fieldName]: newGrade }).catch(showErrorToast)
        }
      />
    </>
  );
}

function SpinCell({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.cell}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.sm },
  cellPair: { flexGrow: 1, maxWidth: '100%' },
  cell: { flexGrow: 1, minWidth: 44, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  grade: { gap: 2 },
});
