import '../global.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/shell/AppRoot';

import { createBrowserServices } from './browser';
import { createPhoneServices } from './phone-services';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => <AppRoot services={services} />);
