import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { formatEventDetails, formatEventTitle } from '../../services/i18n/labels';
import { getCircumstances } from '../../services/verdict/circumstances';
import { AppText } from '../ui/AppText';
import { VERDICT_COLOR_TOKENS } from '../ui/theme';
import { EventGlyph, type EventProps } from './EventGlyph';

/** One row of a table of times. The details run under the time, so they fit a narrow phone. */
export function EventRow({ eclipse, location, event }: EventProps): ReactElement {
  const format = useFormatter();
  const circumstances = getCircumstances(eclipse, location);
  const isCentral = event.name === 'c2' || event.name === 'max' || event.name === 'c3';
  return (
    <View accessible style={styles.row}>
      <EventGlyph eclipse={eclipse} location={location} event={event} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="label" style={styles.title}>
            {formatEventTitle(format, event, circumstances)}
          </AppText>
          <AppText
            variant="figure"
            color={isCentral ? VERDICT_COLOR_TOKENS[circumstances.verdict] : 'textPrimary'}
          >
            {format.formatTime(event.timeMs, circumstances.utcOffsetMinutes)}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatEventDetails(format, event, circumstances)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 16,
    paddingVertical: 9,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  title: { fontSize: 15 },
});
