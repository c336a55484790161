import { useIsOnline } from '@/providers/SessionProvider';
import { ErrorBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';

interface SubmitButtonProps {
  label: string;
  mutation: { isPending: boolean; error: unknown };
  isDisabled?: boolean;
  onPress: () => void;
}

/** The button of a form that needs a connection, below the error of its last request. */
export function SubmitButton({ label, mutation, isDisabled, onPress }: SubmitButtonProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        label={label}
        isBusy={mutation.isPending}
        isDisabled={!isOnline || isDisabled}
        onPress={onPress}
      />
    </>
  );
}
