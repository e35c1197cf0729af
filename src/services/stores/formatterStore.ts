import { createStore } from 'zustand';

import { Formatter } from '@/services/i18n/formatter';
import { resolveLanguage } from '@/services/i18n/i18n';

import type { ReadableStore, StoreContext } from './storeContext';
import type { UserDataStore } from './userDataStore';

export type FormatterStore = ReadableStore<Formatter>;

/** The formatter for the language and time format of the settings, or for the phone's language. */
export function createFormatterStore(
  { services, addDisposer }: StoreContext,
  userData: UserDataStore,
): FormatterStore {
  function selectFormatter(current?: Formatter): Formatter {
    const { settings } = userData.getState();
    const language = resolveLanguage(settings.language, services.deviceLocale.getLocales());
    return current?.language === language && current.use24h === settings.use24h
      ? current
      : new Formatter(language, settings.use24h);
  }

  const store = createStore(() => selectFormatter());
  const refreshFormatter = (): void => store.setState(selectFormatter, true);
  addDisposer(userData.subscribe(refreshFormatter));
  addDisposer(services.appLifecycle.subscribeToForeground(refreshFormatter));
  return store;
}
