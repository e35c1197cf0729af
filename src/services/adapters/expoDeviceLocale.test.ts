import { expoDeviceLocale } from './expoDeviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ca' }, { languageCode: 'es' }],
  getCalendars: () => [{ timeZone: 'Europe/Madrid' }],
}));

it('returns the language codes in order of preference', () => {
  expect(expoDeviceLocale.getLanguageCodes()).toEqual(['ca', 'es']);
});

it('returns the time zone of the first calendar', () => {
  expect(expoDeviceLocale.getTimeZone()).toBe('Europe/Madrid');
});
