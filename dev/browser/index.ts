import type { Services } from '@/lib/services';
import type { BackButton } from '@/lib/services/core';
import { createDeviceCoreServices } from '@/lib/services/device/core';

import { createDevCatalogServices } from '../catalog-services';
import { createFakeBackButton } from '../stand-ins/core';
import { createBrowserMediaServices } from './media';
import { createBrowserNotifications } from './notifications';
import { cancelClicksAfterDrag } from './phone-drag';
import { emulatePhoneText } from './phone-text';

/** The Escape key stands in for Android's Back button. */
function createBrowserBackButton(): BackButton {
  const backButton = createFakeBackButton();
  window.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') backButton.press();
  });
  return backButton;
}

/** The device adapters that work in a browser, and stand-ins for the rest. */
export function createBrowserServices(): Services {
  const core = createDeviceCoreServices();
  const fontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);
  emulatePhoneText(fontScale);
  cancelClicksAfterDrag();

  return {
    ...core,
    ...createDevCatalogServices(),
    ...createBrowserMediaServices(),
    notifications: createBrowserNotifications(),
    backButton: createBrowserBackButton(),
    systemPreferences: { ...core.systemPreferences, getFontScale: () => fontScale },
    links: {
      ...core.links,
      openSystemSettings: () => Promise.resolve(alert('A phone opens its system settings here.')),
    },
    sharing: { shareText: (text) => Promise.resolve(alert(text)) },
  };
}
