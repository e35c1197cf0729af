import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/components/ui/typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { getEventKind } from '@/services/guide/milestones';
import { formatEventTitle } from '@/services/i18n/labels';
import { applyOpacity } from '@/services/theme/colors';
import type { Circumstances, VisibleEvent } from '@/services/verdict/types';

/** At this scale, five labels still fit one row of a small phone with space between them. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface EventPickerProps {
  circumstances: Circumstances;
  events: VisibleEvent[];
  selectedEvent: VisibleEvent;
  onSelect(event: VisibleEvent): void;
}

/** One segment for each visible event, above the full name and the time of the selected one. */
export function EventPicker({
  circumstances,
  events,
  selectedEvent,
  onSelect,
}: EventPickerProps): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const { centralPhase, utcOffsetMinutes } = circumstances;
  const selectedStyle = {
    backgroundColor: applyOpacity(colors.accentFill, 0.14),
    borderColor: colors.accent,
  };
  return (
    <View style={styles.picker}>
      <View
        style={[styles.segments, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {events.map((event) => {
          const isSelected = event.name === selectedEvent.name;
          return (
            <Touchable
              key={event.name}
              aria-label={formatEventTitle(format, event, circumstances)}
              aria-selected={isSelected}
              onPress={() => onSelect(event)}
              style={[styles.segment, isSelected && selectedStyle]}
            >
              <AppText
                color={isSelected ? 'accent' : 'textPrimary'}
                isCentered
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {format.t(`compass.event.${getEventKind(event, centralPhase)}`)}
              </AppText>
            </Touchable>
          );
        })}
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
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 15, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: 2,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 16 },
});
