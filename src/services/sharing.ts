/** `unknown` is for Android, which does not reliably report the user's choice. */
export type ShareResult = 'shared' | 'cancelled' | 'unknown';

/** The system share sheet. */
export interface Sharing {
  /** `path` must be in the temporary directory. */
  shareFile(path: string, mimeType: string): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
}
