import type {Device} from '@/services/device';
import type {ColorScheme} from '@/theme/tokens';

type HapticKind = Parameters<Device['playHaptic']>[0];

export interface FakeDevice extends Device {
  languageCodes: string[];
  colorScheme: ColorScheme | 'system';
  isLaunchScreenVisible: boolean;
  playedHaptics: HapticKind[];
  openSettingsCount: number;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    languageCodes: ['en'],
    colorScheme: 'system',
    isLaunchScreenVisible: true,
    playedHaptics: [],
    openSettingsCount: 0,

    getLanguageCodes(): string[] {
      return device.languageCodes;
    },

    setColorScheme(colorScheme: ColorScheme | 'system'): void {
      device.colorScheme = colorScheme;
    },

    hideLaunchScreen(): void {
      device.isLaunchScreenVisible = false;
    },

    playHaptic(kind: HapticKind): void {
      device.playedHaptics.push(kind);
    },

    async openSettings(): Promise<void> {
      device.openSettingsCount += 1;
    },
  };
  return device;
}
