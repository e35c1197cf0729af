import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { VerdictSummary } from '@/components/verdict/VerdictChip';
import type { PlaceKind } from '@/db/gazetteerFormat';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatLocationSubtitle, formatLocationTitle } from '@/services/i18n/labels';
import type { LocationSummary } from '@/services/verdict/locationSummary';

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

interface SearchResultRowProps {
  location: ObserverLocation;
  /** Null while no eclipse is shown. */
  summary: LocationSummary | null;
  /** Explains why the row is listed. */
  note: string | null;
  hasDivider: boolean;
  onSelect(location: ObserverLocation): void;
}

/** Every keystroke renders a screenful of these, so it has fewer elements than `ListRow`. */
export function SearchResultRow({
  location,
  summary,
  note,
  hasDivider,
  onSelect,
}: SearchResultRowProps): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const kind = location.kind === 'place' ? location.place?.kind : undefined;
  const subtitle = formatLocationSubtitle(format, location);
  return (
    <Pressable
      role="button"
      onPress={() => onSelect(location)}
      style={({ pressed }) => [
        styles.row,
        hasDivider && { borderTopWidth: 1, borderTopColor: colors.border },
        pressed && { backgroundColor: colors.surfacePressed },
      ]}
    >
      {/* A verdict needs the icon's width on a small phone. */}
      {!summary && (
        <Icon name={kind ? ICON_BY_KIND[kind] : 'locate-outline'} color="textSecondary" />
      )}
      <View style={styles.text}>
        <AppText variant="label">{formatLocationTitle(format, location)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {kind ? `${format.t(`search.kind.${kind}`)} · ${subtitle}` : subtitle}
        </AppText>
        {note !== null && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </View>
      {summary && <VerdictSummary summary={summary} />}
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
