import { Logo } from '@/ui/components/Logo';
import { ScrollScreen } from '@/ui/components/Screen';

export function WelcomeScreen() {
  return (
    <ScrollScreen>
      <Logo size={32} />
    </ScrollScreen>
  );
}
