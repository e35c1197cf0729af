import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useUserData } from '@/hooks/useUserData';

import { SafetyRulesSheet } from './SafetyRulesSheet';

/**
 * Opens at every start until the user has acknowledged it, which also starts usage reports. It stays
 * closed while the stored settings, which may hold that acknowledgement, cannot be read.
 */
export function FirstLaunchSheet(): ReactElement | null {
  const { t } = useFormatter();
  const isCompleted = useUserData((state) => state.settings.hasCompletedFirstLaunch);
  const areSettingsTemporary = useUserData((state) => state.areSettingsTemporary);
  const updateSettings = useUserData((state) => state.updateSettings);
  if (isCompleted || areSettingsTemporary) return null;
  return (
    <SafetyRulesSheet
      title={t('safety.welcomeTitle')}
      isFirstLaunch
      onClose={() => updateSettings({ hasCompletedFirstLaunch: true })}
    />
  );
}
