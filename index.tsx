import './global.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/AppRoot';
import { createDeviceServices } from '@/lib/services/device';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
