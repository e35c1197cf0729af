import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { getEclipse } from '@/db/eclipses';
import { getUtcOffsetMinutes } from '@/db/utcOffsets';
import { useFormatter } from '@/hooks/useFormatter';
import type { PlaceAlert } from '@/services/alerts/placeAlert';
import { preventLineBreaks } from '@/services/i18n/labels';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';

import { ALERT_KIND_ICONS } from './alertKindIcons';

/** A scheduled alert. The end alert is a warning, so its row also has the time that it warns of. */
export function AlertRow({ alert }: { alert: PlaceAlert }): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { kind, fireAtMs, target } = alert;
  const offsetMinutes = getUtcOffsetMinutes(target.location.timeZone, fireAtMs);
  const interval =
    kind === 'totalityEnd' && getUnfilteredInterval(getEclipse(target.eclipseId), target.location);
  return (
    <DenseText>
      {' '}
      <ListRow
        title={t(`alerts.kind.${kind}`)}
        subtitle={`${format.formatDate(fireAtMs, offsetMinutes, 'day')} · ${format.formatUtcOffset(offsetMinutes)}`}
        footer={
          interval && (
            <AppText variant="caption" color="textSecondary">
              {t('alerts.place.filtersOnAt', {
                time: preventLineBreaks(format.formatTime(interval.endMs, offsetMinutes)),
              })}
            </AppText>
          )
        }
        leading={<Icon name={ALERT_KIND_ICONS[kind]} color="textSecondary" />}
        trailing={
          <AppText variant="button" style={styles.time}>
            {format.formatTime(fireAtMs, offsetMinutes)}
          </AppText>
        }
      />
    </DenseText>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
