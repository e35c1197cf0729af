import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from './deviceLocale';

export const expoDeviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  getTimeZone: () => getCalendars()[0].timeZone,
};
