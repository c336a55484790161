import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountryName, getDeviceCountry, searchCountries } from '@/i18n/countries';
import { AppText } from '@/ui/components/AppText';
import { ChoiceList } from '@/ui/components/ChoiceList';
import { FieldError } from '@/ui/components/FieldError';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { SearchField } from '@/ui/components/SearchField';
import { Sheet } from '@/ui/components/Sheet';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface CountryFieldProps {
  label: string;
  /** An ISO 3166-1 alpha-2 code, or an empty string. */
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** Offered before anything is typed, after the chosen country and the phone's. */
const SUGGESTED_COUNTRIES = ['US', 'GB', 'DE', 'FR', 'JP', 'CA'];
const MAX_CHOICE_COUNT = 6;

/** A form field that shows a country and opens a sheet to search for another. */
export function CountryField({ label, value, onChange, error }: CountryFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const countryText = value ? getCountryName(value) : t('market.country.choose');
  return (
    <Column gap="xs">
      <AppText variant="detailStrong">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${countryText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.field, !!error && styles.invalid]}
      >
        <AppText color={value ? 'text' : 'textMuted'} style={styles.fieldText}>
          {countryText}
        </AppText>
        <Icon icon={ChevronDown} color="textMuted" />
      </Touchable>
      <FieldError message={error} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CountrySearch
          value={value}
          onChange={(code) => {
            setIsOpen(false);
            onChange(code);
          }}
        />
      </Sheet>
    </Column>
  );
}

function CountrySearch({ value, onChange }: Pick<CountryFieldProps, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const codes = text.trim()
    ? searchCountries(text)
    : [...new Set([value, getDeviceCountry(), ...SUGGESTED_COUNTRIES])].filter(Boolean);
  const choices = codes
    .slice(0, MAX_CHOICE_COUNT)
    .map((code) => ({ value: code, title: getCountryName(code) }));
  return (
    <>
      <SearchField
        Input={BottomSheetTextInput}
        placeholder={t('market.country.search')}
        value={text}
        onChangeText={setText}
      />
      {choices.length > 0 ? (
        <ChoiceList choices={choices} value={value} onChange={onChange} />
      ) : (
        <AppText color="textMuted">{t('market.country.noMatch')}</AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  fieldText: { flex: 1 },
}));
