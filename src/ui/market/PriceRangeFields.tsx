import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseTypedAmount } from '@/core/money';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { i18n } from '@/i18n';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { CurrencyLabel } from '@/ui/components/CurrencyLabel';
import { Row } from '@/ui/components/Layout';
import { FormTextField } from '@/ui/components/TextField';
import { AmountFieldRow } from '@/ui/market/AmountFieldRow';
import { describePriceRange, type PriceRange } from '@/ui/market/marketFilter';

const PRESET_RANGES: PriceRange[] = [
  { min: null, max: 2000 },
  { min: 2000, max: 5000 },
  { min: 5000, max: 10_000 },
  { min: 10_000, max: null },
];

const boundSchema = z
  .string()
  .trim()
  .refine((text) => !text || parseTypedAmount(text) !== null, i18n.t('record.form.invalidPrice'))
  .transform(parseTypedAmount);

const rangeSchema = z
  .object({ min: boundSchema, max: boundSchema })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    message: i18n.t('market.filters.invertedRange'),
  });

/** The contents of the price filter's sheet: common ranges, and two fields for any other. */
export function PriceRangeFields({ onSubmit }: { onSubmit: (range: PriceRange) => void }) {
  const { t } = useTranslation();
  const { formatRounded } = useMoneyFormat();
  const form = useForm({ resolver: zodResolver(rangeSchema), defaultValues: { min: '', max: '' } });
  return (
    <>
      <Row isWrapping>
        {PRESET_RANGES.map((range) => (
          <Chip
            key={range.min}
            role="button"
            label={describePriceRange(range, formatRounded) ?? ''}
            isSelected={false}
            onPress={() => onSubmit(range)}
          />
        ))}
      </Row>
      <AmountFieldRow>
        {(['min', 'max'] as const).map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`market.filters.${name}Price`)}
            inputMode="decimal"
            trailing={<CurrencyLabel />}
            Input={BottomSheetTextInput}
          />
        ))}
      </AmountFieldRow>
      <Button
        label={t('market.filters.show')}
        onPress={form.handleSubmit((range) => onSubmit(range))}
      />
    </>
  );
}
