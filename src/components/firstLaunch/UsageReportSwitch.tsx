import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserData } from '@/hooks/useUserData';

export function UsageReportSwitch(): ReactElement {
  const { t } = useFormatter();
  const isEnabled = useUserData((state) => state.settings.analyticsEnabled);
  const updateSettings = useUserData((state) => state.updateSettings);
  return (
    <SwitchRow
      title={t('settings.usageReports.title')}
      subtitle={t('settings.usageReports.hint')}
      value={isEnabled}
      onValueChange={(analyticsEnabled) => updateSettings({ analyticsEnabled })}
    />
  );
}
