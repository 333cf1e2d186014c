import type {Device} from '@/services/device';
import type {ColorScheme} from '@/theme/tokens';
import type {FakeLifecycle} from '@test/fakes/fakeLifecycle';

import {promptForCameraPermission} from './camera';

export function createDevice(lifecycle: FakeLifecycle): Device {
  return {
    getLanguageCodes(): string[] {
      return navigator.languages.map(tag => tag.split('-')[0] ?? tag);
    },

    setColorScheme(colorScheme: ColorScheme | 'system'): void {
      document.documentElement.style.colorScheme =
        colorScheme === 'system' ? '' : colorScheme;
    },

    // End-to-end tests wait for this attribute.
    hideLaunchScreen(): void {
      document.body.dataset.launched = 'true';
    },

    playHaptic(): void {
      // A desktop browser has no haptics.
    },

    async openSettings(): Promise<void> {
      lifecycle.emit('background');
      await promptForCameraPermission();
      lifecycle.emit('active');
    },
  };
}
