import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from './deviceLocale';

export const expoDeviceLocale: DeviceLocale = {
  getLocales,
  getTimeZone: () => getCalendars()[0].timeZone,
};
