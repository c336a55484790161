import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { CODE_LENGTH, parseCodeInput } from '@/ui/account/signInInput';
import { AppText } from '@/ui/components/AppText';
import { FieldError } from '@/ui/components/FieldError';
import { Column, Row } from '@/ui/components/Layout';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One box per digit under a single transparent input, so that autofill and paste work. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const isCurrent = isFocused && index === code.length;
            return (
              <View
                key={index}
                style={[styles.box, isCurrent && styles.current, !!error && styles.invalid]}
              >
                {isCurrent ? (
                  <View style={styles.caret} />
                ) : (
                  <AppText variant="title">{code[index]}</AppText>
                )}
              </View>
            );
          })}
        </Row>
        <TextInput
          aria-label={t('account.code.label')}
          value={code}
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  current: { borderWidth: 2, borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  caret: { width: 2, height: 28, backgroundColor: colors.accent },
  // iOS ignores touches below an opacity of 0.01, and Android can draw transparent text in black.
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.02 },
}));
