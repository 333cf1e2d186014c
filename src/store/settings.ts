import * as z from 'zod';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'ja', 'en'] as const;
export const MAX_MONTH_START_DAY = 28;

export const settingsSchema = z.object({
  appearance: z.enum(APPEARANCES).default('system'),
  language: z.enum(LANGUAGE_SETTINGS).default('system'),
  monthStartDay: z.int().min(1).max(MAX_MONTH_START_DAY).default(1),
  lockEnabled: z.boolean().default(false),
  /** Local `HH:mm`. Null turns the best-before reminder off. */
  reminderTime: z.iso.time({precision: -1}).nullable().default(null),
  lastTab: z
    .enum(['Ledger', 'Fridge', 'Receipt', 'Shopping', 'Settings'])
    .default('Ledger'),
  /** The payment method may have been deleted since. */
  lastPaymentMethodId: z.string().nullable().default(null),
  lastBackupAt: z.iso.datetime().nullable().default(null),
  /** The first database write that no backup contains. */
  firstChangeSinceBackupAt: z.iso.datetime().nullable().default(null),
  backupReminderDismissedAt: z.iso.datetime().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
