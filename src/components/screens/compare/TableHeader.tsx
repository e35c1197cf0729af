import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/components/ui/typography';
import { useFormatter } from '@/hooks/useFormatter';
import type { CloudSource } from '@/services/comparison/rowCloud';
import type { Column, SortOrder } from '@/services/comparison/sortOrder';
import type { CentralPhase } from '@/services/verdict/types';

import { headerColumnStyles, MAX_CELL_FONT_SCALE, TABLE_PADDING } from './tableLayout';

interface HeaderCellProps {
  column: Column;
  label: string;
  /** Null unless the rows are sorted by this column. */
  direction: 'forward' | 'reversed' | null;
  onPress(): void;
}

function HeaderCell({ column, label, direction, onPress }: HeaderCellProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Touchable
      aria-label={t(`compare.sort.${direction ?? 'choose'}`, { column: label })}
      aria-selected={direction !== null}
      hitSlop={1}
      onPress={onPress}
      style={[styles.cell, headerColumnStyles[column], column === 'place' && styles.placeCell]}
    >
      <View style={styles.content}>
        <AppText
          color={direction ? 'accent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          numberOfLines={1}
          style={[styles.label, direction && styles.selectedLabel]}
        >
          {label}
        </AppText>
        {direction && (
          <View style={styles.arrow}>
            <Icon
              name={direction === 'forward' ? 'caret-down' : 'caret-up'}
              size={10}
              color="accent"
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface TableHeaderProps {
  order: SortOrder;
  centralType: CentralPhase['type'] | null;
  /** Null hides the column. */
  cloudSource: CloudSource | null;
  onColumnPress(column: Column): void;
}

export function TableHeader({
  order,
  centralType,
  cloudSource,
  onColumnPress,
}: TableHeaderProps): ReactElement {
  const { t } = useFormatter();
  const activeOrder = order ?? { column: 'place', isReversed: false };

  function renderCell(column: Column, label: string): ReactElement {
    const direction = activeOrder.isReversed ? 'reversed' : 'forward';
    return (
      <HeaderCell
        label={label}
        direction={activeOrder.column === column ? direction : null}
        column={column}
        onPress={() => onColumnPress(column)}
      />
    );
  }

  return (
    <View style={styles.header}>
      {renderCell('place', t(order ? 'compare.column.place' : 'compare.column.rank'))}
      {renderCell('duration', t(`compare.column.${centralType ?? 'duration'}`))}
      {renderCell('view', t('compare.column.view'))}
      {cloudSource && renderCell('cloud', t(`compare.column.${cloudSource}`))}
      {renderCell('distance', t('compare.column.distance'))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: TABLE_PADDING },
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  placeCell: { alignItems: 'flex-start' },
  content: { alignItems: 'center' },
  label: { fontSize: 12, lineHeight: 16 },
  selectedLabel: { fontFamily: FONTS.semiBold },
  arrow: { position: 'absolute', top: '100%' },
});
