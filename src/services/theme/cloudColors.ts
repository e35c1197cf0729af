import type { DayCondition } from '@/services/forecast/historySummary';

/** The cells of the cloud history. Each condition also differs from the others in lightness. */
export const DAY_CONDITION_COLORS: Record<'dark' | 'light', Record<DayCondition, string>> = {
  dark: { clear: '#F6C667', partlyCloudy: '#6F96CF', cloudy: '#3A4366', missing: '#090C18' },
  light: { clear: '#F3BC4E', partlyCloudy: '#7C9FD1', cloudy: '#434C6B', missing: '#F1ECDF' },
};
