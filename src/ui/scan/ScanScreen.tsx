import { router, Stack } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { normalizeBarcode } from '@/core/barcodes';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column } from '@/ui/components/Layout';
import { ScrollScreen } from '@/ui/components/Screen';
import { playHaptic } from '@/ui/haptics';
import { BarcodeEntry } from '@/ui/scan/BarcodeEntry';
import { ScanResult } from '@/ui/scan/ScanResult';
import { Viewfinder } from '@/ui/scan/Viewfinder';
import { GUTTER, SPACING } from '@/ui/tokens';

export function ScanScreen() {
  const { t } = useTranslation();
  const [barcode, setBarcode] = useState<string | null>(null);

  useEffect(() => {
    if (barcode !== null) playHaptic('impact');
  }, [barcode]);

  // The camera reports a barcode on every frame, and an unchanged state renders nothing.
  function handleScan(text: string): void {
    const scannedBarcode = normalizeBarcode(text);
    if (scannedBarcode !== null) setBarcode(scannedBarcode);
  }

  return (
    <Column isFlexible>
      <Stack.Screen options={{ title: t('scan.title') }} />
      <Column gap="sm" style={styles.inputs}>
        <Viewfinder hint={t(barcode ? 'scan.aimNext' : 'scan.aim')} onScan={handleScan} />
        <BarcodeEntry onSubmit={setBarcode} />
      </Column>
      {barcode ? (
        <ScanResult key={barcode} barcode={barcode} />
      ) : (
        <ScrollScreen>
          <EmptyState title={t('scan.intro.title')} message={t('scan.intro.message')}>
            <Button
              label={t('scan.intro.search')}
              icon={Search}
              variant="secondary"
              onPress={() => router.dismissTo('/add')}
            />
          </EmptyState>
        </ScrollScreen>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inputs: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
