import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { DayCondition, HistorySummary } from '@/services/forecast/historySummary';
import { DAY_CONDITION_COLORS } from '@/services/theme/cloudColors';

/** In view-box units. */
const COLUMN_WIDTH = 20;
const ROW_HEIGHT = 12;
const CELL_GAP = 3;
const CORNER_RADIUS = 2.5;

const CONDITIONS: DayCondition[] = ['clear', 'partlyCloudy', 'cloudy', 'missing'];

/** Rectangles inset by CORNER_RADIUS, which a stroke with round joins enlarges again. */
function buildCellPath(conditionsByYear: DayCondition[][], condition: DayCondition): string {
  const width = COLUMN_WIDTH - CELL_GAP - 2 * CORNER_RADIUS;
  const height = ROW_HEIGHT - CELL_GAP - 2 * CORNER_RADIUS;
  return conditionsByYear
    .flatMap((conditions, column) =>
      conditions.map((dayCondition, row) => {
        if (dayCondition !== condition) return '';
        const corner = `${column * COLUMN_WIDTH + CORNER_RADIUS} ${row * ROW_HEIGHT + CORNER_RADIUS}`;
        return `M${corner}h${width}v${height}h${-width}z`;
      }),
    )
    .join('');
}

/** A column for each year and a row for each day. The card's text says the same to a screen reader. */
export function CloudHistoryGrid({ history }: { history: HistorySummary }): ReactElement {
  const { t } = useFormatter();
  const colors = DAY_CONDITION_COLORS[useTheme().isDark ? 'dark' : 'light'];
  const { conditionsByYear, firstYear, lastYear } = history;
  const width = conditionsByYear.length * COLUMN_WIDTH - CELL_GAP;
  const height = conditionsByYear[0].length * ROW_HEIGHT - CELL_GAP;
  const layers = CONDITIONS.map((condition) => ({
    condition,
    color: colors[condition],
    path: buildCellPath(conditionsByYear, condition),
  })).filter(({ path }) => path !== '');

  return (
    <View aria-hidden style={styles.figure}>
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {layers.map(({ condition, color, path }) => (
            <Path
              key={condition}
              d={path}
              fill={color}
              stroke={color}
              strokeWidth={2 * CORNER_RADIUS}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <View style={styles.axis}>
        <AppText variant="caption" color="textSecondary">
          {firstYear}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {lastYear}
        </AppText>
      </View>
      <View style={styles.legend}>
        {layers.map(({ condition, color }) => (
          <View key={condition} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption" color="textSecondary">
              {t(`forecast.history.condition.${condition}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 6 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 9, borderRadius: CORNER_RADIUS },
});
