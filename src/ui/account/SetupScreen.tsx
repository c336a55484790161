import { Logo } from '@/ui/components/Logo';
import { ScrollScreen } from '@/ui/components/Screen';

export function SetupScreen() {
  return (
    <ScrollScreen>
      <Logo size={32} />
    </ScrollScreen>
  );
}
