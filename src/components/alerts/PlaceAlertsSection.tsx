import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Eclipse } from '../../db/eclipses';
import type { ObserverLocation } from '../../db/observerLocation';
import { getUtcOffsetMinutes } from '../../db/utcOffsets';
import { useAlertStatus } from '../../hooks/useAlertStatus';
import { useAppState, useSavedPlace } from '../../hooks/useAppState';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useFormatter } from '../../hooks/useFormatter';
import { getPlaceAlertState } from '../../services/alerts/alertStatus';
import type { PlaceAlert } from '../../services/alerts/placeAlert';
import { MS_PER_SECOND } from '../../utils/time';
import { useSavePlace } from '../places/useSavePlace';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { ALERT_KIND_ICONS } from './alertKindIcons';
import { TestAlertRow } from './TestAlertRow';
import { useSystemSettingsAction } from './useSystemSettingsAction';

/** A fired alert leaves the list within this time. */
const REFRESH_INTERVAL_MS = 15 * MS_PER_SECOND;

function AlertRow({ alert, timeZone }: { alert: PlaceAlert; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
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
  const { t } = useTranslation();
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
  const { t } = useTranslation();
  const format = useFormatter();
  const savedPlace = useSavedPlace(location);
  const savePlace = useSavePlace();
  const updatePlace = useAppState((state) => state.updatePlace);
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
        {state?.emptyReason === 'permission' && status?.permission === 'denied' && (
          <SystemSettingsRow />
        )}
      </ListCard>
    </Section>
  );
}
