export interface SystemLocale {
  /** ISO 639 code, such as `ar`. */
  languageCode: string | null;
  /** ISO 3166-1 alpha-2 code, such as `MA`. */
  regionCode: string | null;
}

/** The phone's regional settings. They can change while the app is in the background. */
export interface DeviceLocale {
  /** Most preferred first. */
  getLocales(): SystemLocale[];
  /** IANA name, such as `Europe/Madrid`; null if the system reports none. */
  getTimeZone(): string | null;
}
