import { createRequiredContext } from '@/lib/context/create-required-context';

import type { CatalogServices } from './catalog';
import type { CoreServices } from './core';
import type { MediaServices } from './media';
import type { Notifications } from './notifications';

/** Everything that touches the device or the network. An entry point supplies one instance. */
export type Services = CoreServices &
  CatalogServices &
  MediaServices & { notifications: Notifications };

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
