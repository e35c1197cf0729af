import { type ReactElement } from 'react';

import { CloudCoverLabel } from '@/components/forecast/CloudCoverLabel';
import { PrimaryPlaceIcon } from '@/components/places/PrimaryPlaceIcon';
import { DenseText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { VerdictSummary } from '@/components/verdict/VerdictChip';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocationSubtitle } from '@/services/i18n/labels';
import { getLocationSummary } from '@/services/verdict/locationSummary';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  eclipse: Eclipse;
  isPrimary: boolean;
  onOpen(savedPlace: SavedPlace): void;
  onEdit(savedPlace: SavedPlace): void;
}

export function SavedPlaceRow({
  savedPlace,
  eclipse,
  isPrimary,
  onOpen,
  onEdit,
}: SavedPlaceRowProps): ReactElement {
  const format = useFormatter();
  const { label, location } = savedPlace;
  const summary = getLocationSummary(eclipse, location);
  return (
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
  );
}
