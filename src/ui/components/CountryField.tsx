import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountryName, getDeviceCountry, searchCountries } from '@/i18n/countries';
import { AppText } from '@/ui/components/AppText';
import { ChoiceList } from '@/ui/components/ChoiceList';
import { SearchField } from '@/ui/components/SearchField';
import { SelectField } from '@/ui/components/SelectField';
import { Sheet } from '@/ui/components/Sheet';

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
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        valueText={value && getCountryName(value)}
        placeholder={t('market.country.choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CountrySearch
          value={value}
          onChange={(code) => {
            setIsOpen(false);
            onChange(code);
          }}
        />
      </Sheet>
    </>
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
