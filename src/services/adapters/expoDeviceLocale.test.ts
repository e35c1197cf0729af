import { expoDeviceLocale } from './expoDeviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'ca', regionCode: 'ES' },
    { languageCode: 'es', regionCode: 'ES' },
  ],
  getCalendars: () => [{ timeZone: 'Europe/Madrid' }],
}));

it('returns the locales in order of preference', () => {
  expect(expoDeviceLocale.getLocales()).toEqual([
    { languageCode: 'ca', regionCode: 'ES' },
    { languageCode: 'es', regionCode: 'ES' },
  ]);
});

it('returns the time zone of the first calendar', () => {
  expect(expoDeviceLocale.getTimeZone()).toBe('Europe/Madrid');
});
