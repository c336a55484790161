import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/components/Card';
import { CurrencyLabel } from '@/ui/components/CurrencyLabel';
import { FieldError } from '@/ui/components/FieldError';
import { IconButton } from '@/ui/components/IconButton';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { FormTextField } from '@/ui/components/TextField';
import { useIsPaymentAvailable } from '@/ui/orders/queries';
import type { Negotiation } from '@/ui/trades/candidateQueries';
import type { TermsFormValues } from '@/ui/trades/termsFormSchema';
import { TradeRecordRow } from '@/ui/trades/TradeRecordRow';
import { OTHER_ROLES, type TradeRole } from '@/ui/trades/tradeSides';

interface FieldProps {
  control: Control<TermsFormValues>;
  negotiation: Negotiation;
}

interface RecordsFieldProps extends FieldProps {
  ownerRole: TradeRole;
  /** A record that cannot be taken out. */
  requiredRecordId?: string;
  onAdd: () => void;
}

export function RecordsField(props: RecordsFieldProps) {
  const { control, negotiation, ownerRole, requiredRecordId, onAdd } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: ownerRole });
  const isOwn = ownerRole === negotiation.role;
  return (
    <Section title={t(isOwn ? 'trades.give' : 'trades.get')}>
      <ListCard>
        {field.value.map((record) => (
          <TradeRecordRow
            key={record.record_id}
            record={record}
            trailing={
              record.record_id !== requiredRecordId && (
                <IconButton
                  icon={X}
                  accessibilityLabel={t('trades.form.remove', { title: record.title })}
                  onPress={() => field.onChange(field.value.filter((other) => other !== record))}
                />
              )
            }
          />
        ))}
        <ListRow
          icon={Plus}
          title={t(isOwn ? 'trades.form.addOwn' : 'trades.form.addOther')}
          onPress={onAdd}
        />
      </ListCard>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}

/** Hidden where there is no payment provider, unless the terms already have a top-up. */
export function TopUpField({ control, negotiation: { role, otherHandle } }: FieldProps) {
  const { t } = useTranslation();
  const { field: payer } = useController({ control, name: 'payer' });
  if (!useIsPaymentAvailable() && payer.value === 'none') return null;
  return (
    <Section title={t('trades.topUp')}>
      <SegmentedControl
        options={[
          { value: 'none', label: t('trades.form.noTopUp') },
          { value: role, label: t('trades.form.ownTopUp') },
          { value: OTHER_ROLES[role], label: t('trades.form.otherTopUp') },
        ]}
        value={payer.value}
        onChange={payer.onChange}
      />
      {payer.value !== 'none' && (
        <FormTextField
          control={control}
          name="amount"
          label={t('trades.form.amount')}
          hint={t(`trades.form.amountHint.${payer.value === role ? 'own' : 'other'}`, {
            handle: otherHandle,
          })}
          inputMode="decimal"
          trailing={<CurrencyLabel />}
        />
      )}
    </Section>
  );
}
