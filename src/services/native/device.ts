import * as Haptics from 'expo-haptics';
import {getLocales} from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import {Appearance, Linking, Platform} from 'react-native';

import type {ColorScheme} from '@/theme/tokens';

import type {Device} from '../device';

type HapticKind = 'selection' | 'success';

function performHaptic(kind: HapticKind): Promise<void> {
  if (Platform.OS === 'android') {
    // Unlike the vibrator, these follow the system's touch feedback setting.
    return Haptics.performAndroidHapticsAsync(
      kind === 'success'
        ? Haptics.AndroidHaptics.Confirm
        : Haptics.AndroidHaptics.Clock_Tick,
    );
  }
  return kind === 'success'
    ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
    : Haptics.selectionAsync();
}

/** Call it before the first render: it keeps the launch screen up until `hideLaunchScreen`. */
export function createDevice(): Device {
  void SplashScreen.preventAutoHideAsync();

  return {
    getLanguageCodes(): string[] {
      return getLocales().flatMap(locale => locale.languageCode ?? []);
    },

    setColorScheme(colorScheme: ColorScheme | 'system'): void {
      Appearance.setColorScheme(
        colorScheme === 'system' ? 'unspecified' : colorScheme,
      );
    },

    hideLaunchScreen(): void {
      SplashScreen.hide();
    },

    playHaptic(kind: HapticKind): void {
      // Missing feedback is not an error that the user can act on.
      performHaptic(kind).catch(() => undefined);
    },

    openSettings(): Promise<void> {
      return Linking.openSettings();
    },
  };
}
