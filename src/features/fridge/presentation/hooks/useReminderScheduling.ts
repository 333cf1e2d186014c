export function useReminderScheduling(): void {}
