import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { formatEventTitle } from '../../../services/i18n/labels';
import type { Circumstances, VisibleEvent } from '../../../services/verdict/types';
import { AppText, DenseText } from '../../ui/AppText';
import { Pill } from '../../ui/Pill';
import { MIN_TOUCH_SIZE } from '../../ui/theme';

interface EventPickerProps {
  circumstances: Circumstances;
  events: VisibleEvent[];
  selectedEvent: VisibleEvent;
  onSelect(event: VisibleEvent): void;
}

/** One pill for each visible event, above the full name and the time of the selected one. */
export function EventPicker({
  circumstances,
  events,
  selectedEvent,
  onSelect,
}: EventPickerProps): ReactElement {
  const format = useFormatter();
  const { utcOffsetMinutes } = circumstances;
  return (
    <View style={styles.picker}>
      <View style={styles.pills}>
        {events.map((event) => (
          <Pill
            key={event.name}
            label={format.t(`compass.event.${event.name}`)}
            accessibilityLabel={formatEventTitle(format, event, circumstances)}
            isSelected={event.name === selectedEvent.name}
            onPress={() => onSelect(event)}
            style={styles.pill}
          />
        ))}
      </View>
      <DenseText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatEventTitle(format, selectedEvent, circumstances)}
          {' · '}
          {format.formatTime(selectedEvent.timeMs, utcOffsetMinutes)}{' '}
          {format.formatUtcOffset(utcOffsetMinutes)}
        </AppText>
      </DenseText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 8 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 6 },
});
