import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ALERT_KINDS, type AlertKind } from '@/db/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserData } from '@/hooks/useUserData';

import { ALERT_KIND_ICONS } from './alertKindIcons';
import { TestAlertRow } from './TestAlertRow';

export function AlertSettingsSection(): ReactElement {
  const { t } = useFormatter();
  const alertKinds = useUserData((state) => state.settings.alertKinds);
  const updateSettings = useUserData((state) => state.updateSettings);

  function setKindEnabled(changedKind: AlertKind, isEnabled: boolean): void {
    updateSettings({
      alertKinds: ALERT_KINDS.filter((kind) =>
        kind === changedKind ? isEnabled : alertKinds.includes(kind),
      ),
    });
  }

  return (
    <Section title={t('alerts.title')}>
      <ListCard>
        {ALERT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`alerts.kind.${kind}`)}
            subtitle={
              kind === 'totalityStart' || kind === 'totalityEnd'
                ? t(`alerts.kindHint.${kind}`)
                : undefined
            }
            leading={<Icon name={ALERT_KIND_ICONS[kind]} color="textSecondary" />}
            value={alertKinds.includes(kind)}
            onValueChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
        <TestAlertRow />
      </ListCard>
      <AppText variant="caption" color="textSecondary">
        {t('alerts.settingsNote')}
      </AppText>
    </Section>
  );
}
