import type {ColorScheme} from '@/theme/tokens';

export interface Device {
  /** The user's preferred languages in order, such as `['ja', 'en']`. */
  getLanguageCodes(): string[];
  /** Applies the scheme to system views: keyboard, pickers and dialogs. */
  setColorScheme(colorScheme: ColorScheme | 'system'): void;
  hideLaunchScreen(): void;
  playHaptic(kind: 'selection' | 'success'): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
