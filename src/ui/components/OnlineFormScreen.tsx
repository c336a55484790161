import type { ComponentProps, PropsWithChildren } from 'react';

import { OfflineBanner } from '@/ui/components/Banner';
import { ScrollScreen } from '@/ui/components/Screen';
import { SubmitButton } from '@/ui/components/SubmitButton';

/** The screen of a form that needs a connection. `submit` describes the button in its footer. */
export function OnlineFormScreen({
  submit,
  children,
}: PropsWithChildren<{ submit: ComponentProps<typeof SubmitButton> }>) {
  return (
    <ScrollScreen footer={<SubmitButton {...submit} />}>
      <OfflineBanner />
      {children}
    </ScrollScreen>
  );
}
