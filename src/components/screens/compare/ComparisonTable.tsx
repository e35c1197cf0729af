import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloudHistoryCard } from '@/components/forecast/CloudHistoryCard';
import { AppText, DenseText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/CardSlice';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Section } from '@/components/ui/Section';
import type { CloudColumn } from '@/hooks/useComparison';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { ComparisonRow } from '@/services/comparison/comparison';
import { getCentralType, getTableUtcOffsetMinutes } from '@/services/comparison/comparisonText';
import { recommendPlace } from '@/services/comparison/recommendation';
import {
  type Column,
  getNextSortOrder,
  sortComparisonRows,
  type SortOrder,
} from '@/services/comparison/sortOrder';
import type { Action } from '@/services/stores/toastStore';

import { CloudStatus } from './CloudStatus';
import { RecommendationHeadline } from './RecommendationHeadline';
import { TableHeader } from './TableHeader';
import { TableLegend } from './TableLegend';
import { TableRow } from './TableRow';

/** With more rows the footer is out of view, so the cloud status goes above the table. */
const MAX_SHORT_TABLE_ROW_COUNT = 6;

interface ComparisonTableProps {
  /** Best first. */
  rows: ComparisonRow[];
  cloudColumn: CloudColumn;
  addPlaceAction: Action;
}

function BestPlaceHistory({ row }: { row: ComparisonRow }): ReactElement | null {
  const format = useFormatter();
  if (row.cloud?.source !== 'history') return null;
  return (
    <Section title={format.t('compare.historyTitle', { name: row.title })}>
      <CloudHistoryCard
        history={row.cloud.history}
        utcOffsetMinutes={row.summary.circumstances.utcOffsetMinutes}
      />
    </Section>
  );
}

export function ComparisonTable({
  rows,
  cloudColumn,
  addPlaceAction,
}: ComparisonTableProps): ReactElement {
  const { t } = useFormatter();
  const { haptics } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [order, setOrder] = useState<SortOrder>(null);
  const recommendation = recommendPlace(rows);
  const winner = recommendation?.hasWinner ? recommendation.row : null;
  const utcOffsetMinutes = getTableUtcOffsetMinutes(rows);
  const isShort = rows.length <= MAX_SHORT_TABLE_ROW_COUNT;
  const hasCloudColumn = rows.some(({ cloud }) => cloud !== null);
  const sliceCount = rows.length + 1;

  function sortByColumn(column: Column): void {
    haptics.playTick();
    setOrder(getNextSortOrder(order, column));
  }

  return (
    <SectionList
      sections={[{ data: sortComparisonRows(rows, order) }]}
      keyExtractor={({ savedPlace }) => savedPlace.id}
      renderSectionHeader={() => (
        <View style={{ backgroundColor: colors.background }}>
          <CardSlice index={0} rowCount={sliceCount}>
            <TableHeader
              order={order}
              centralType={getCentralType(rows)}
              cloudSource={hasCloudColumn ? cloudColumn.source : null}
              onColumnPress={sortByColumn}
            />
          </CardSlice>
        </View>
      )}
      renderItem={({ item, index }) => (
        <CardSlice index={index + 1} rowCount={sliceCount}>
          <DenseText>
            <TableRow
              row={item}
              isRecommended={item === winner}
              hasCloudColumn={hasCloudColumn}
              tableUtcOffsetMinutes={utcOffsetMinutes}
            />
          </DenseText>
        </CardSlice>
      )}
      stickySectionHeadersEnabled
      windowSize={3}
      contentContainerStyle={{ paddingBottom: SCREEN_MARGIN + insets.bottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          {recommendation ? (
            <RecommendationHeadline recommendation={recommendation} />
          ) : (
            <AppText color="textSecondary">{t('compare.onePlace')}</AppText>
          )}
          {!isShort && <CloudStatus cloudColumn={cloudColumn} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isShort && recommendation && <CloudStatus cloudColumn={cloudColumn} />}
          <BestPlaceHistory row={rows[0]} />
          <Button
            variant={recommendation ? 'secondary' : 'primary'}
            icon="add"
            {...addPlaceAction}
          />
          <TableLegend rows={rows} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  footer: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 16 },
});
