import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getUtcOffsetMinutes } from '@/db/utcOffsets';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { useSavePlace } from '@/hooks/useSavePlace';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { useUserData, useSavedPlace } from '@/hooks/useUserData';
import { getPlaceAlertState } from '@/services/alerts/alertStatus';
import type { PlaceAlert } from '@/services/alerts/placeAlert';
import { MS_PER_SECOND } from '@/utils/time';

import { ALERT_KIND_ICONS } from './alertKindIcons';
import { TestAlertRow } from './TestAlertRow';

/** A fired alert leaves the list within this time. */
const REFRESH_INTERVAL_MS = 15 * MS_PER_SECOND;

function AlertRow({ alert, timeZone }: { alert: PlaceAlert; timeZone: string }): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { kind, fireAtMs } = alert;
  const offsetMinutes = getUtcOffsetMinutes(timeZone, fireAtMs);
  return (
    <ListRow
      title={t(`alerts.kind.${kind}`)}
      subtitle={`${format.formatDate(fireAtMs, offsetMinutes, 'day')} · ${format.formatUtcOffset(offsetMinutes)}`}
      leading={<Icon name={ALERT_KIND_ICONS[kind]} color="textSecondary" />}
      trailing={
        <AppText variant="button" style={{ fontVariant: ['tabular-nums'] }}>
          {format.formatTime(fireAtMs, offsetMinutes)}
        </AppText>
      }
    />
  );
}

/** The notice that offers the same action is at the top of the screen, out of view. */
function SystemSettingsRow(): ReactElement {
  const { t } = useFormatter();
  return (
    <ListRow
      title={t('alerts.place.allowInSettings')}
      titleColor="accent"
      leading={<Icon name="settings-outline" color="accent" />}
      onPress={useSystemSettingsAction('notifications').onPress}
    />
  );
}

interface PlaceAlertsSectionProps {
  /** The eclipse on screen. The alerts are always for the place's next eclipse. */
  eclipse: Eclipse;
  location: ObserverLocation;
}

export function PlaceAlertsSection({ eclipse, location }: PlaceAlertsSectionProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const savedPlace = useSavedPlace(location);
  const savePlace = useSavePlace();
  const updatePlace = useUserData((state) => state.updatePlace);
  const status = useAlertStatus();
  const nowMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);

  const state = savedPlace?.alertsEnabled ? getPlaceAlertState(status, savedPlace, nowMs) : null;
  const alerts = state?.alerts ?? [];
  const alertEclipseId = alerts.at(0)?.target?.eclipseId ?? eclipse.id;

  function setAlertsEnabled(alertsEnabled: boolean): void {
    const place = savedPlace ?? savePlace(location);
    if (place) updatePlace(place.id, { alertsEnabled });
  }

  function formatSummary(): string {
    if (!state) return t(savedPlace ? 'alerts.place.off' : 'alerts.place.unsaved');
    return state.emptyReason
      ? t(`alerts.place.reason.${state.emptyReason}`)
      : t('alerts.place.scheduled', { count: alerts.length });
  }

  return (
    <Section title={t('alerts.title')}>
      {alertEclipseId !== eclipse.id && (
        <AppText variant="caption" color="textSecondary">
          {t('alerts.place.otherEclipse', { date: format.formatEclipseDate(alertEclipseId) })}
        </AppText>
      )}
      <ListCard>
        <SwitchRow
          title={t('alerts.place.switch')}
          subtitle={formatSummary()}
          leading={
            alerts.length > 0 ? (
              <Icon name="notifications" color="accent" />
            ) : (
              <Icon name="notifications-outline" color="textSecondary" />
            )
          }
          value={state !== null}
          onValueChange={setAlertsEnabled}
        />
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} timeZone={location.timeZone} />
        ))}
        {alerts.length > 0 && <TestAlertRow />}
        {state?.emptyReason === 'permission' && status?.deliveryProblem === 'denied' && (
          <SystemSettingsRow />
        )}
      </ListCard>
    </Section>
  );
}
