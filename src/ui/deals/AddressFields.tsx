import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountryField } from '@/ui/components/CountryField';
import { Column } from '@/ui/components/Layout';
import { FormTextField } from '@/ui/components/TextField';
import type { Address } from '@/ui/deals/useAddressForm';

const TEXT_FIELDS = [
  { name: 'name', autoComplete: 'name', maxLength: 100 },
  { name: 'line1', autoComplete: 'address-line1', maxLength: 200 },
  { name: 'line2', autoComplete: 'address-line2', maxLength: 200 },
  {
    name: 'city',
    autoComplete: 'postal-address-locality',
    textContentType: 'addressCity',
    maxLength: 100,
  },
  {
    name: 'region',
    autoComplete: 'postal-address-region',
    textContentType: 'addressState',
    maxLength: 100,
  },
  { name: 'postal_code', autoComplete: 'postal-code', autoCapitalize: 'characters', maxLength: 20 },
  { name: 'phone', autoComplete: 'tel', inputMode: 'tel', maxLength: 30 },
] as const;

/** A postal address for any country: only the name, street, city and country are required. */
export function AddressFields({ form: { control, setFocus } }: { form: UseFormReturn<Address> }) {
  const { t } = useTranslation();
  const { field: country, fieldState } = useController({ control, name: 'country' });
  return (
    <Column gap="md">
      <CountryField
        label={t('orders.address.country')}
        value={country.value}
        onChange={country.onChange}
        error={fieldState.error?.message}
      />
      {TEXT_FIELDS.map((fieldProps, index) => {
        const nextField = TEXT_FIELDS[index + 1];
        return (
          <FormTextField
            key={fieldProps.name}
            control={control}
            label={t(`orders.address.${fieldProps.name}`)}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType={nextField ? 'next' : 'done'}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => nextField && setFocus(nextField.name)}
            {...fieldProps}
          />
        );
      })}
    </Column>
  );
}
