import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/device/deviceServices';
import { createBrowserServices } from '@dev/browser/createBrowserServices';

if (Platform.OS === 'web') {
  void createBrowserServices().then((services) =>
    registerRootComponent(() => <App services={services} />),
  );
} else {
  registerRootComponent(() => <App services={deviceServices} />);
}
