import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { ServicesProvider } from '@/providers/ServicesProvider';
import type { Services } from '@/services/device/services';
import { SystemScheme } from '@/ui/theme';

// The root layout hides the splash screen once the fonts and the stored session have loaded.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('../app');

export function App({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <SystemScheme>
        <ExpoRoot context={routes} />
      </SystemScheme>
    </ServicesProvider>
  );
}
