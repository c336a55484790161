import type { PropsWithChildren } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { CurrencyLabel } from '@/ui/components/CurrencyLabel';
import { GenreChips } from '@/ui/components/GenreChips';
import { GradeField } from '@/ui/components/GradePicker';
import { Column, Row } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { FormTextField, type TextFieldProps } from '@/ui/components/TextField';
import type { RecordFormFields, RecordFormValues } from '@/ui/record/recordFormSchema';

interface SectionProps {
  form: UseFormReturn<RecordFormValues, unknown, RecordFormFields>;
}

type TextFieldName = Exclude<keyof RecordFormValues, 'genres' | 'media_grade' | 'sleeve_grade'>;

interface RecordTextFieldProps extends SectionProps, Omit<TextFieldProps, 'label'> {
  name: TextFieldName;
  /** The field that the return key focuses. */
  nextName?: TextFieldName;
}

/** Above this system text scale, two fields no longer fit side by side. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

function RecordTextField({ form, name, nextName, ...inputProps }: RecordTextFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`record.fields.${name}`)}
      autoCapitalize="words"
      autoCorrect={false}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...inputProps}
    />
  );
}

function FieldPair({ children: fields }: { children: [React.ReactNode, React.ReactNode] }) {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  if (isStacked) return fields.map((field, index) => <Column key={index}>{field}</Column>);
  return (
    <Row gap="md" style={styles.pair}>
      <Column isFlexible>{fields[0]}</Column>
      <Column isFlexible>{fields[1]}</Column>
    </Row>
  );
}

export function NameFields({ form }: SectionProps) {
  return (
    <>
      <RecordTextField form={form} name="artist" nextName="title" />
      <RecordTextField form={form} name="title" />
    </>
  );
}

export function CopyFields({
  form,
  marketState,
}: SectionProps & { marketState: Schemas['MarketState'] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('record.sections.copy')}>
      <Column gap="md">
        <Column gap="xs">
          {marketState !== 'reserved' && (
            <Row gap="md" style={styles.pair}>
              {(['media', 'sleeve'] as const).map((kind) => (
                <Controller
                  key={kind}
                  control={form.control}
                  name={`${kind}_grade`}
                  render={({ field }) => (
                    <GradeField
                      kind={kind}
                      value={field.value}
                      onChange={field.onChange}
                      isRequired={marketState === 'listed'}
                    />
                  )}
                />
              ))}
            </Row>
          )}
          <AppText variant="detail" color="textMuted">
            {t(marketState === 'none' ? 'record.form.gradeHint' : `record.form.${marketState}Hint`)}
          </AppText>
        </Column>
        <FieldPair>
          <RecordTextField
            form={form}
            name="shelf_location"
            nextName="purchase_price"
            placeholder={t('record.form.placeholders.shelf_location')}
          />
          <RecordTextField
            form={form}
            name="purchase_price"
            inputMode="decimal"
            hint={t('record.form.privateHint')}
            trailing={<CurrencyLabel />}
          />
        </FieldPair>
        <RecordTextField
          form={form}
          name="notes"
          multiline
          autoCorrect
          autoCapitalize="sentences"
          placeholder={t('record.form.placeholders.notes')}
        />
      </Column>
    </Section>
  );
}

/** `children` come before the section's own fields. */
export function PressingFields({ form, children }: PropsWithChildren<SectionProps>) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('record.sections.pressing')}>
        <Column gap="md">
          {children}
          <FieldPair>
            <RecordTextField form={form} name="label" nextName="catno" />
            <RecordTextField form={form} name="catno" nextName="year" autoCapitalize="characters" />
          </FieldPair>
          <FieldPair>
            <RecordTextField form={form} name="year" nextName="country" inputMode="numeric" />
            <RecordTextField form={form} name="country" nextName="format" />
          </FieldPair>
          <RecordTextField
            form={form}
            name="format"
            nextName="variant"
            placeholder={t('record.form.placeholders.format')}
          />
          <RecordTextField
            form={form}
            name="variant"
            autoCapitalize="sentences"
            placeholder={t('record.form.placeholders.variant')}
          />
        </Column>
      </Section>
      <Section title={t('record.fields.genres')}>
        <Controller
          control={form.control}
          name="genres"
          render={({ field }) => <GenreChips value={field.value} onChange={field.onChange} />}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
