import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { normalizeBarcode } from '@/core/barcodes';
import { Button } from '@/ui/components/Button';
import { Column, Row } from '@/ui/components/Layout';
import { TextField } from '@/ui/components/TextField';

/** The typed alternative to the camera. `onSubmit` receives a normalized barcode. */
export function BarcodeEntry({ onSubmit }: { onSubmit: (barcode: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText(): void {
    const barcode = normalizeBarcode(text);
    setIsInvalid(barcode === null);
    if (barcode === null) return;
    Keyboard.dismiss();
    setText('');
    onSubmit(barcode);
  }

  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <TextField
          label={t('scan.barcode')}
          isLabelHidden
          placeholder={t('scan.barcodePlaceholder')}
          inputMode="numeric"
          returnKeyType="search"
          value={text}
          error={isInvalid ? t('scan.invalidBarcode') : undefined}
          onChangeText={(newText) => {
            setText(newText);
            setIsInvalid(false);
          }}
          onSubmitEditing={submitText}
        />
      </Column>
      <Button label={t('scan.check')} variant="secondary" onPress={submitText} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
