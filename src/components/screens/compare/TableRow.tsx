import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FONTS } from '@/components/ui/typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { ComparisonRow } from '@/services/comparison/comparison';
import { formatRow } from '@/services/comparison/comparisonText';
import type { Column } from '@/services/comparison/sortOrder';
import { MISSING_VALUE_MARK } from '@/services/forecast/forecastLabels';
import { applyOpacity, type ColorToken, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';

import { columnStyles, MAX_CELL_FONT_SCALE, TABLE_PADDING } from './tableLayout';

const HIGHLIGHT_OPACITY = 0.08;
const BAR_HEIGHT = 4;
const FULL_BAR_WIDTH = 44;

interface FigureCellProps {
  column: Exclude<Column, 'place'>;
  value: string | null;
  color?: ColorToken;
  /** Shown under the value. */
  children?: ReactNode;
}

function FigureCell({ column, value, color, children }: FigureCellProps): ReactElement {
  return (
    <View style={[styles.figureCell, columnStyles[column]]}>
      <AppText
        color={value === null ? 'textSecondary' : color}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={[styles.figure, value !== null && figureStyles[column]]}
      >
        {value ?? MISSING_VALUE_MARK}
      </AppText>
      {children}
    </View>
  );
}

interface TableRowProps {
  row: ComparisonRow;
  isRecommended: boolean;
  hasCloudColumn: boolean;
  /** The offset that the legend names. A row with another one names its own. */
  tableUtcOffsetMinutes: number;
}

export function TableRow({
  row,
  isRecommended,
  hasCloudColumn,
  tableUtcOffsetMinutes,
}: TableRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const text = formatRow(useFormatter(), row, tableUtcOffsetMinutes);
  const { location, circumstances, symbolVerdict, view } = row.summary;
  const verdictColor = VERDICT_COLOR_TOKENS[symbolVerdict];
  const barWidth = Math.max(BAR_HEIGHT, row.durationFraction * FULL_BAR_WIDTH);
  const isStale = row.cloud?.source === 'forecast' && row.cloud.forecast.isStale;
  return (
    <Pressable
      role="button"
      aria-label={text.description}
      testID="comparison-row"
      onPress={() =>
        navigation.navigate('PlaceDetail', { location, eclipseId: circumstances.eclipseId })
      }
      style={({ pressed }) => [
        styles.row,
        isRecommended && { backgroundColor: applyOpacity(colors.sun, HIGHLIGHT_OPACITY) },
        pressed && { backgroundColor: colors.surfacePressed },
      ]}
    >
      <View style={styles.cells}>
        <View style={[columnStyles.place, styles.placeCell]}>
          <AppText
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.title}
          >
            {row.isPrimary ? `${row.title}\u00A0` : row.title}
            {row.isPrimary && <Icon name="star" size={11} color="accent" />}
          </AppText>
          {text.start && (
            <AppText
              color="textSecondary"
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={styles.note}
            >
              {text.start}
            </AppText>
          )}
        </View>
        <FigureCell column="duration" value={text.duration}>
          {text.duration && (
            <View
              style={[styles.bar, { width: barWidth, backgroundColor: colors[verdictColor] }]}
            />
          )}
        </FigureCell>
        <FigureCell column="view" value={text.altitude}>
          {view === 'clear' && <Icon name="eye-outline" size={14} color="textSecondary" />}
        </FigureCell>
        {hasCloudColumn && (
          <FigureCell
            column="cloud"
            value={text.cloud}
            color={isStale ? 'textSecondary' : undefined}
          >
            {text.highCloud && (
              <AppText color="textSecondary" maxFontSizeMultiplier={1} style={styles.highCloud}>
                {text.highCloud}
              </AppText>
            )}
          </FigureCell>
        )}
        <FigureCell column="distance" value={text.distance} color="textSecondary" />
      </View>
      {text.qualifier && (
        <AppText color={verdictColor} style={styles.note}>
          {text.qualifier}
        </AppText>
      )}
      {text.coordinates && (
        <AppText color="textSecondary" style={styles.note}>
          {text.coordinates}
        </AppText>
      )}
    </Pressable>
  );
}

const figureStyles = StyleSheet.create({
  duration: { fontFamily: FONTS.semiBold },
  view: {},
  cloud: {},
  distance: { fontSize: 12, fontVariant: ['proportional-nums'] },
});

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: TABLE_PADDING, paddingVertical: 9 },
  cells: { flexDirection: 'row' },
  placeCell: { paddingEnd: 2 },
  title: { marginEnd: 4, fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  note: { fontSize: 12, lineHeight: 16 },
  figureCell: { alignItems: 'flex-end' },
  figure: { fontSize: 14, lineHeight: 19, fontVariant: ['tabular-nums'], textAlign: 'right' },
  highCloud: { fontSize: 11, lineHeight: 16, textAlign: 'right' },
  bar: { height: BAR_HEIGHT, marginTop: 6, borderRadius: BAR_HEIGHT / 2 },
});
