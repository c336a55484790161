import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { TextField, type TextFieldProps } from '@/ui/components/TextField';
import { CharacterCount } from '@/ui/feed/CharacterCount';
import { countRemainingCharacters } from '@/ui/feed/textLimits';
import { TOUCH_TARGET } from '@/ui/tokens';

interface SendFieldProps extends TextFieldProps {
  value: string;
  /** A longer text can be typed or pasted, but not sent. */
  maxLength: number;
  sendLabel: string;
  canSend: boolean;
  onSend: () => void;
}

/** The growing text field of a comment or a chat message, with its send button. */
export function SendField({ maxLength, sendLabel, canSend, onSend, ...field }: SendFieldProps) {
  const remainingCount = countRemainingCharacters(field.value, maxLength);
  const isValid = field.value.trim() !== '' && remainingCount >= 0;
  return (
    <>
      <CharacterCount remainingCount={remainingCount} />
      <Row style={styles.row}>
        <Column isFlexible>
          <TextField
            isLabelHidden
            multiline
            placeholder={field.label}
            style={styles.input}
            {...field}
          />
        </Column>
        <IconButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel={sendLabel}
          isDisabled={!canSend || !isValid}
          onPress={onSend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { minHeight: TOUCH_TARGET - 2, maxHeight: TOUCH_TARGET * 3 },
});
