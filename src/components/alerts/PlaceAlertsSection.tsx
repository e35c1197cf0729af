import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { type Eclipse, getEclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { useSavePlace } from '@/hooks/useSavePlace';
import { useUserData, useSavedPlace } from '@/hooks/useUserData';
import { findPlaceDeliveryProblem, getPlaceAlertState } from '@/services/alerts/alertStatus';
import { formatLocalEclipseDate } from '@/services/i18n/labels';
import { findAlertOfferPlace } from '@/services/places/savedPlaceRules';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_SECOND } from '@/utils/time';

import { AlertRow } from './AlertRow';
import { DeliveryProblemRow } from './DeliveryProblemNotice';
import { TestAlertRow } from './TestAlertRow';

/** A fired alert leaves the list within this time. */
const REFRESH_INTERVAL_MS = 15 * MS_PER_SECOND;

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
  const hasNoAlerts = useUserData((userData) => findAlertOfferPlace(userData) !== null);
  const status = useAlertStatus();
  const nowMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);

  const state = savedPlace?.alertsEnabled ? getPlaceAlertState(status, savedPlace, nowMs) : null;
  const alerts = state?.alerts ?? [];
  const alertEclipseId = alerts.at(0)?.target.eclipseId ?? eclipse.id;
  const { centralPhase, utcOffsetMinutes } = getCircumstances(getEclipse(alertEclipseId), location);
  const hasTotality = centralPhase?.type === 'total';
  const problem = findPlaceDeliveryProblem(status, location);

  function setAlertsEnabled(alertsEnabled: boolean): void {
    const place = savedPlace ?? savePlace(location);
    if (place) updatePlace(place.id, { alertsEnabled });
  }

  function formatSummary(): string {
    if (!savedPlace) return t('alerts.place.unsaved');
    if (!state) return t(hasNoAlerts ? 'alerts.none.title' : 'alerts.place.off');
    return state.emptyReason
      ? t(`alerts.place.reason.${state.emptyReason}`)
      : t('alerts.place.scheduled', { count: alerts.length });
  }

  return (
    <Section
      title={t('alerts.title')}
      accessory={
        alerts.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('alerts.place.localTime', { offset: format.formatUtcOffset(utcOffsetMinutes) })}
          </AppText>
        )
      }
    >
      {alertEclipseId !== eclipse.id && (
        <AppText variant="caption" color="textSecondary">
          {t('alerts.place.otherEclipse', {
            date: formatLocalEclipseDate(format, getEclipse(alertEclipseId), location),
          })}
        </AppText>
      )}
      {alerts.length > 0 && hasTotality && status?.guideEclipseId === alertEclipseId && (
        <AppText variant="caption" color="textSecondary">
          {t('alerts.place.followsGuide')}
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
        {problem && <DeliveryProblemRow problem={problem} />}
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} utcOffsetMinutes={utcOffsetMinutes} />
        ))}
        {alerts.length > 0 && <TestAlertRow />}
      </ListCard>
    </Section>
  );
}
