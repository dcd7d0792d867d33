import '../global.css';

import { registerRootComponent } from 'expo';
import { Profiler } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/shell/AppRoot';

import { createBrowserServices } from './browser';
import { createPhoneServices } from './phone-services';
import { recordRender } from './render-profile';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => (
  <Profiler id="app" onRender={recordRender}>
    <AppRoot services={services} />
  </Profiler>
));
