import AtSign from 'lucide-react-native/icons/at-sign';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAccount } from '@/providers/UserProvider';
import { handleSchema, type IdentityValues } from '@/ui/account/profileForm';
import { useHandleAvailability } from '@/ui/account/queries';
import { Icon } from '@/ui/components/Icon';
import { TextField } from '@/ui/components/TextField';
import { getErrorCodeText } from '@/ui/errors';
import { useColors } from '@/ui/theme';

/** The `handle` field of the enclosing FormProvider, checked as the user types. */
export function HandleField({ onSubmit }: { onSubmit?: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const account = useAccount();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<IdentityValues, 'handle'>({ name: 'handle' });
  const { data: handle = null, error: parseError } = handleSchema.safeParse(value);
  const availability = useHandleAvailability(handle === account.handle ? null : handle);

  // A short handle may be unfinished, so that error waits for the submit.
  const typingError = parseError?.issues.find(({ code }) => code !== 'too_small')?.message;
  const takenError = availability === 'taken' ? getErrorCodeText('handle_taken') : undefined;
  const error = typingError ?? takenError ?? fieldState.error?.message;
  const hint = {
    unknown: t('account.handle.rule'),
    taken: undefined,
    checking: t('account.handle.checking'),
    available: t('account.handle.available', { handle: handle ?? '' }),
  }[availability];

  return (
    <TextField
      ref={ref}
      label={t('account.handle.label')}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => onSubmit?.()}
      error={error}
      hint={hint}
      leading={<Icon icon={AtSign} size={18} color="textMuted" />}
      trailing={
        <>
          {availability === 'checking' && <ActivityIndicator color={colors.textMuted} />}
          {availability === 'available' && <Icon icon={CircleCheck} color="success" />}
        </>
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
