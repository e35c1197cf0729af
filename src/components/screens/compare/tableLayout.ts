import { StyleSheet } from 'react-native';

export const TABLE_PADDING = 12;

/** Five columns must fit a small phone, so their text follows the system's scale only this far. */
export const MAX_CELL_FONT_SCALE = 1.1;

/** The bases fit a 360-point screen, and wider screens share the rest by `flexGrow`. */
export const columnStyles = StyleSheet.create({
  place: { flexBasis: 96, flexGrow: 4, flexShrink: 1 },
  duration: { flexBasis: 50, flexGrow: 1 },
  view: { flexBasis: 40, flexGrow: 1 },
  cloud: { flexBasis: 52, flexGrow: 1 },
  distance: { flexBasis: 56, flexGrow: 1 },
});

/** The title of the durations is wider than their cells, at the cost of the `place` title. */
export const headerColumnStyles = StyleSheet.create({
  ...columnStyles,
  place: { ...columnStyles.place, flexBasis: 74 },
  duration: { ...columnStyles.duration, flexBasis: 72 },
});
