import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { SPACING } from '@/ui/tokens';

interface PressingIdentifiersProps {
  identifiers: readonly Schemas['ReleaseIdentifier'][];
}

/** A titled section of barcodes, runout etchings and the like. Renders nothing without any. */
export function PressingIdentifiers({ identifiers }: PressingIdentifiersProps) {
  const { t } = useTranslation();
  if (identifiers.length === 0) return null;
  return (
    <Section title={t('catalog.identifiers')}>
      <ListCard>
        {identifiers.map(({ type, description, value }, index) => (
          <Column key={index} accessible style={styles.row}>
            <AppText variant="caption" color="textMuted">
              {joinDetails([type, description])}
            </AppText>
            <AppText selectable variant="bodyStrong">
              {value}
            </AppText>
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm + 2 } });
