/** Navigation to other apps. */
export interface Linking {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
