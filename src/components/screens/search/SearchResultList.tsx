import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/services/i18n/formatter';
import { findMatchedName } from '@/services/search/matchedName';
import type { MatchQuality } from '@/services/search/searchPlaces';
import type { SearchRow } from '@/services/stores/searchStore';

import { SearchResultRow } from './SearchResultRow';

const QUALITIES: MatchQuality[] = ['asTyped', 'corrected', 'partial'];

interface SearchResultListProps {
  rows: SearchRow[];
  /** The one row is the map centre of a link that has no pin. */
  isViewport: boolean;
  onSelect(location: ObserverLocation): void;
}

function formatMatchedName(format: Formatter, { source }: SearchRow): string | null {
  const name = source && findMatchedName(source.place, source.match, format.language);
  return name && format.t('search.alsoCalled', { name });
}

function formatLabel({ t }: Formatter, quality: MatchQuality, isViewport: boolean): string | null {
  if (isViewport) return t('search.linkViewport');
  return quality === 'asTyped' ? null : t(`search.quality.${quality}`);
}

/** One card for each quality of match, under a label unless the query matched as typed. */
export function SearchResultList({
  rows,
  isViewport,
  onSelect,
}: SearchResultListProps): ReactElement {
  const format = useFormatter();
  return (
    <DenseText>
      {QUALITIES.map((quality) => {
        const cardRows = rows.filter(
          ({ source }) => (source?.match.quality ?? 'asTyped') === quality,
        );
        if (cardRows.length === 0) return null;
        const label = formatLabel(format, quality, isViewport);
        return (
          <Fragment key={quality}>
            {label !== null && (
              <AppText
                variant="captionStrong"
                color="textSecondary"
                role="heading"
                style={styles.label}
              >
                {label}
              </AppText>
            )}
            <Card>
              {/* Index keys let each keystroke update the rows in place instead of mounting new ones. */}
              {cardRows.map((row, index) => (
                <SearchResultRow
                  key={index}
                  location={row.location}
                  summary={row.summary}
                  note={formatMatchedName(format, row)}
                  hasDivider={index > 0}
                  onSelect={onSelect}
                />
              ))}
            </Card>
          </Fragment>
        );
      })}
    </DenseText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, marginHorizontal: 4 },
});
