import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppState';
import { SafetySheet } from './SafetySheet';

/** Opens at every start until the user has closed it once. */
export function FirstLaunchSheet(): ReactElement | null {
  const { t } = useTranslation();
  const isCompleted = useAppState((state) => state.settings.hasCompletedFirstLaunch);
  const updateSettings = useAppState((state) => state.updateSettings);
  if (isCompleted) return null;
  return (
    <SafetySheet
      title={t('safety.welcomeTitle')}
      onClose={() => updateSettings({ hasCompletedFirstLaunch: true })}
    />
  );
}
