import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { deviceServices } from '@/services/device/deviceServices';

registerRootComponent(() => <App services={deviceServices} />);
