import { hasErrorCode } from '@/services/api/errors';
import { ErrorBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';

interface SaveAccountButtonProps {
  label: string;
  update: { error: unknown; isPending: boolean };
  isDisabled?: boolean;
  onPress: () => void;
}

/** A submit button under the error of its last attempt. HandleField reports a taken handle. */
export function SaveAccountButton({ update, ...button }: SaveAccountButtonProps) {
  return (
    <>
      {!hasErrorCode(update.error, 'handle_taken') && <ErrorBanner error={update.error} />}
      <Button {...button} isBusy={update.isPending} />
    </>
  );
}
