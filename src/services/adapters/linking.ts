import type { GeoPoint } from '@/utils/geodesy';

/** Navigation to and from other apps. */
export interface Linking {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the phone's maps app at `destination`. Rejects when there is none. */
  openDirections(destination: GeoPoint): Promise<void>;
  /** Reports the URL that launched the app, then each one that arrives. Returns the unsubscriber. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
