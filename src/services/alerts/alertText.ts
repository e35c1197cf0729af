import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { AlertKind } from '@/db/settings';
import type { Formatter } from '@/services/i18n/formatter';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getLocationSummary } from '@/services/verdict/locationSummary';

export interface AlertText {
  title: string;
  body: string;
}

/** The text of each kind of alert. `eclipse` must be visible at `location`. */
export function formatAlertTexts(
  format: Formatter,
  eclipse: Eclipse,
  location: ObserverLocation,
  placeTitle: string,
): Record<AlertKind, AlertText> {
  const { t } = format;
  const summary = getLocationSummary(eclipse, location);
  const { visible, utcOffsetMinutes } = summary.circumstances;
  if (!visible) throw new Error(`Eclipse ${eclipse.id} is not visible at the alert's location`);

  const { headline, qualifiers, view } = formatLocationSummary(format, summary);
  const filterRule = getUnfilteredInterval(eclipse, location) ? 'interval' : 'throughout';
  const start = t('alerts.notification.start', {
    time: format.formatShortTime(visible.interval.startMs, utcOffsetMinutes),
    offset: format.formatUtcOffset(utcOffsetMinutes),
  });
  const viewAdvice = view
    ? `${view.title}. ${view.message}`
    : t('alerts.notification.hourBefore.view', {
        direction: format.formatDirection(visible.peak.azimuthDeg),
      });
  const values = { place: placeTitle };

  return {
    dayBefore: {
      title: t('alerts.notification.dayBefore.title', values),
      body: [`${headline}.`, start, ...qualifiers, t('alerts.notification.dayBefore.glasses')].join(
        ' ',
      ),
    },
    hourBefore: {
      title: t('alerts.notification.hourBefore.title', values),
      body: `${start} ${viewAdvice}`,
    },
    tenMinBefore: {
      title: t('alerts.notification.tenMinBefore.title', values),
      body: [start, t(`alerts.notification.tenMinBefore.${filterRule}`), view && `${view.title}.`]
        .filter(Boolean)
        .join(' '),
    },
    totalityStart: {
      title: t('alerts.notification.totalityStart.title', values),
      body: t(`alerts.notification.totalityStart.${filterRule}`),
    },
    totalityEnd:
      filterRule === 'interval'
        ? {
            title: t('alerts.notification.totalityEnd.title', values),
            body: t('alerts.notification.totalityEnd.body'),
          }
        : {
            title: t('alerts.notification.totalityEndFiltered.title', values),
            body: t('alerts.notification.totalityEndFiltered.body'),
          },
  };
}
