import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TimeRow } from '@/components/verdict/TimeRow';
import { getEclipse } from '@/db/eclipses';
import { useFormatter } from '@/hooks/useFormatter';
import type { PlaceAlert } from '@/services/alerts/placeAlert';
import { preventLineBreaks } from '@/services/i18n/labels';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';

import { ALERT_KIND_ICONS } from './alertKindIcons';

interface AlertRowProps {
  alert: PlaceAlert;
  /** The offset that the list's heading names. */
  utcOffsetMinutes: number;
}

/** A scheduled alert. The end alert is a warning, so its row has the time that it warns of. */
export function AlertRow({ alert, utcOffsetMinutes }: AlertRowProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { kind, fireAtMs, target } = alert;
  const interval =
    kind === 'totalityEnd' && getUnfilteredInterval(getEclipse(target.eclipseId), target.location);
  const details = interval
    ? t('alerts.place.filtersOnAt', {
        time: preventLineBreaks(format.formatTime(interval.endMs, utcOffsetMinutes)),
      })
    : format.formatDate(fireAtMs, utcOffsetMinutes, 'day');
  return (
    <TimeRow
      glyph={
        <View style={styles.glyph}>
          <Icon name={ALERT_KIND_ICONS[kind]} color="textSecondary" />
        </View>
      }
      title={t(`alerts.kind.${kind}`)}
      details={details}
      time={format.formatTime(fireAtMs, utcOffsetMinutes)}
      timeColor="textPrimary"
    />
  );
}

const styles = StyleSheet.create({ glyph: { width: 32, alignItems: 'center' } });
