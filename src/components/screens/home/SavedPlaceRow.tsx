import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CloudCoverLabel } from '@/components/forecast/CloudCoverLabel';
import { PrimaryPlaceIcon } from '@/components/places/PrimaryPlaceIcon';
import { DenseText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { CARD_RADIUS, SCREEN_MARGIN } from '@/components/ui/metrics';
import { VerdictSummary } from '@/components/verdict/VerdictChip';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatLocationSubtitle } from '@/services/i18n/labels';
import { getLocationSummary } from '@/services/verdict/locationSummary';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  eclipse: Eclipse;
  isPrimary: boolean;
  isFirst: boolean;
  isLast: boolean;
  onOpen(savedPlace: SavedPlace): void;
  onEdit(savedPlace: SavedPlace): void;
}

/** One row of a virtualised list, drawn as its slice of a card. */
export function SavedPlaceRow({
  savedPlace,
  eclipse,
  isPrimary,
  isFirst,
  isLast,
  onOpen,
  onEdit,
}: SavedPlaceRowProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormatter();
  const { label, location } = savedPlace;
  const summary = getLocationSummary(eclipse, location);
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <DenseText>
        <ListRow
          title={label}
          titleAccessory={isPrimary && <PrimaryPlaceIcon />}
          subtitle={formatLocationSubtitle(format, location)}
          footer={<CloudCoverLabel eclipse={eclipse} location={location} />}
          leading={<VerdictGlyph verdict={summary.symbolVerdict} />}
          trailing={<VerdictSummary summary={summary} />}
          onPress={() => onOpen(savedPlace)}
          onLongPress={() => onEdit(savedPlace)}
        />
      </DenseText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SCREEN_MARGIN, overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
