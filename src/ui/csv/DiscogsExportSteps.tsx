import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Column, Row } from '@/ui/components/Layout';
import { SPACING } from '@/ui/tokens';

const DISCOGS_EXPORT_URL = 'https://www.discogs.com/users/export';
const STEP_NAMES = ['request', 'download', 'choose'] as const;

export function DiscogsExportSteps() {
  const { t } = useTranslation();
  const { browser } = useServices();
  return (
    <Column gap="md">
      {STEP_NAMES.map((name, index) => (
        <Row key={name} style={styles.step}>
          <AppText variant="bodyStrong" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText color="textMuted" style={styles.text}>
            {t(`csv.steps.${name}`)}
          </AppText>
        </Row>
      ))}
      <Button
        label={t('csv.openDiscogs')}
        variant="secondary"
        isCompact
        onPress={() => browser.openUrl(DISCOGS_EXPORT_URL)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { minWidth: SPACING.md },
  text: { flex: 1 },
});
