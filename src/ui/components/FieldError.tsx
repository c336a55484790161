import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from '@/ui/components/AppText';

/** The error under a form field. Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="detail" color="danger">
      {message}
    </AppText>
  );
}
