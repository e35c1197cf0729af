import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppState';
import { SwitchRow } from '../ui/SwitchRow';

export function UsageReportSwitch(): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useAppState((state) => state.settings.analyticsEnabled);
  const updateSettings = useAppState((state) => state.updateSettings);
  return (
    <SwitchRow
      title={t('settings.usageReports.title')}
      subtitle={t('settings.usageReports.hint')}
      value={isEnabled}
      onValueChange={(analyticsEnabled) => updateSettings({ analyticsEnabled })}
    />
  );
}
