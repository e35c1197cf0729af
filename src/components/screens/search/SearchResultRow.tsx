import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { VerdictSummary } from '@/components/verdict/VerdictSummary';
import type { PlaceKind } from '@/db/gazetteerFormat';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { Formatter } from '@/services/i18n/formatter';
import { formatLocationSubtitle, formatLocationTitle } from '@/services/i18n/labels';
import { findMatchedName } from '@/services/search/matchedName';
import type { SearchRow, SearchStore } from '@/services/stores/searchStore';

export const MIN_ROW_HEIGHT = 64;

const ICON_BY_KIND: Record<PlaceKind, IconName> = {
  city: 'location-outline',
  town: 'location-outline',
  village: 'location-outline',
  district: 'location-outline',
  locality: 'location-outline',
  beach: 'umbrella-outline',
  cape: 'navigate-outline',
  summit: 'triangle-outline',
  viewpoint: 'binoculars-outline',
  landmark: 'flag-outline',
  airport: 'airplane-outline',
};

interface RowContentProps {
  store: SearchStore;
  index: number;
}

interface SearchResultRowProps extends RowContentProps {
  hasDivider: boolean;
  onSelect(location: ObserverLocation): void;
}

/** "Town · Balearic Islands, Spain", and on a second line the name that matched, if it is another. */
function formatDetails(format: Formatter, { location, source }: SearchRow): string {
  const subtitle = formatLocationSubtitle(format, location);
  if (!source) return subtitle;
  const details = `${format.t(`search.kind.${source.place.kind}`)} · ${subtitle}`;
  const name = findMatchedName(source.place, source.match, format.language);
  return name === null ? details : `${details}\n${format.t('search.alsoCalled', { name })}`;
}

function RowContent({ store, index }: RowContentProps): ReactElement | null {
  const format = useFormatter();
  const row = useStore(store, ({ rows }) => rows.at(index));
  if (!row) return null;
  const icon = row.source ? ICON_BY_KIND[row.source.place.kind] : 'locate-outline';
  return (
    <>
      {/* A verdict needs the icon's width on a small phone. */}
      {!row.summary && <Icon name={icon} color="textSecondary" />}
      <View style={styles.text}>
        <AppText variant="label">{formatLocationTitle(format, row.location)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDetails(format, row)}
        </AppText>
      </View>
      {row.summary && <VerdictSummary summary={row.summary} />}
    </>
  );
}

/** The button stays the same from one keystroke to the next; only its content renders again. */
export function SearchResultRow({
  store,
  index,
  hasDivider,
  onSelect,
}: SearchResultRowProps): ReactElement {
  const { colors } = useTheme();

  function handlePress(): void {
    const row = store.getState().rows.at(index);
    if (row) onSelect(row.location);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        styles.row,
        hasDivider && { borderTopWidth: 1, borderTopColor: colors.border },
        pressed && { backgroundColor: colors.surfacePressed },
      ]}
    >
      <RowContent store={store} index={index} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
