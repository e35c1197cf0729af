/** The phone's regional settings. They can change while the app is in the background. */
export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): (string | null)[];
  /** IANA name, such as `Europe/Madrid`; null if the system reports none. */
  getTimeZone(): string | null;
}
