import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useValuations } from '@/hooks/useCollection';
import { AppText } from '@/ui/components/AppText';
import { CountryField } from '@/ui/components/CountryField';
import { CurrencyLabel } from '@/ui/components/CurrencyLabel';
import { Column } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { FormTextField } from '@/ui/components/TextField';
import { AmountFieldRow } from '@/ui/market/AmountFieldRow';
import {
  LISTING_KINDS,
  type ListingFormValues,
  parsePrice,
  parseShippingPrice,
} from '@/ui/market/listingFormSchema';
import { PayoutSummary } from '@/ui/market/PayoutSummary';
import { ValueComparison } from '@/ui/market/ValueComparison';

interface TermsFieldsProps {
  control: Control<ListingFormValues>;
  releaseId: number | null;
}

export function TermsFields({ control, releaseId }: TermsFieldsProps) {
  const { t } = useTranslation();
  const valuations = useValuations();
  const kind = useController({
    control,
    name: 'kind',
    rules: { deps: ['price', 'shipping_price'] },
  }).field;
  const country = useController({ control, name: 'country' });
  const [priceText, shippingText, grade] = useWatch({
    control,
    name: ['price', 'shipping_price', 'media_grade'],
  });
  const isForSale = kind.value !== 'trade';
  const price = isForSale ? parsePrice(priceText) : null;

  return (
    <Section title={t('market.form.terms')}>
      <Column gap="md">
        <SegmentedControl
          options={LISTING_KINDS.map((value) => ({ value, label: t(`market.kinds.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
        {grade && (
          <ValueComparison
            price={price}
            grade={grade}
            valuation={releaseId === null ? undefined : valuations.get(releaseId)}
          />
        )}
        {isForSale ? (
          <>
            <AmountFields control={control} />
            <PayoutSummary price={price} shippingPrice={parseShippingPrice(shippingText) ?? 0} />
          </>
        ) : (
          <AppText variant="detail" color="textMuted">
            {t('market.form.tradeHint')}
          </AppText>
        )}
        <CountryField
          label={t('market.form.country')}
          value={country.field.value}
          onChange={country.field.onChange}
          error={country.fieldState.error?.message}
        />
      </Column>
    </Section>
  );
}

function AmountFields({ control }: Pick<TermsFieldsProps, 'control'>) {
  const { t } = useTranslation();
  const sharedProps = { control, inputMode: 'decimal', trailing: <CurrencyLabel /> } as const;
  return (
    <AmountFieldRow>
      <FormTextField {...sharedProps} name="price" label={t('market.form.price')} />
      <FormTextField
        {...sharedProps}
        name="shipping_price"
        label={t('market.form.shipping')}
        hint={t('market.form.shippingHint')}
      />
    </AmountFieldRow>
  );
}
