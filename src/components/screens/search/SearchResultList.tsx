import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import type { SearchRow, SearchStore } from '@/services/stores/searchStore';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
  store: SearchStore;
  onSelect(location: ObserverLocation): void;
}

interface RowCardProps extends SearchResultListProps {
  label: string | null;
  startIndex: number;
  endIndex: number;
}

function RowCard({ label, startIndex, endIndex, store, onSelect }: RowCardProps): ReactElement {
  const indices = Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset);
  return (
    <>
      {label !== null && (
        <AppText variant="captionStrong" color="textSecondary" role="heading" style={styles.label}>
          {label}
        </AppText>
      )}
      <Card>
        {indices.map((index) => (
          <SearchResultRow
            key={index}
            store={store}
            index={index}
            hasDivider={index > startIndex}
            onSelect={onSelect}
          />
        ))}
      </Card>
    </>
  );
}

function isAsTyped({ source }: SearchRow): boolean {
  return source === null || source.match.quality === 'asTyped';
}

/** The rows that match as typed, then under a label any that are corrected or partial matches. */
export function SearchResultList({ store, onSelect }: SearchResultListProps): ReactElement {
  const { t } = useFormatter();
  const rowCount = useStore(store, ({ rows }) => rows.length);
  const asTypedCount = useStore(store, ({ rows }) => rows.filter(isAsTyped).length);
  const lastQuality = useStore(
    store,
    ({ rows }) => rows.at(-1)?.source?.match.quality ?? 'asTyped',
  );
  const isViewport = useStore(
    store,
    ({ result }) => result.kind === 'coordinates' && result.isViewport,
  );
  return (
    <DenseText>
      {asTypedCount > 0 && (
        <RowCard
          label={isViewport ? t('search.linkViewport') : null}
          startIndex={0}
          endIndex={asTypedCount}
          store={store}
          onSelect={onSelect}
        />
      )}
      {lastQuality !== 'asTyped' && (
        <RowCard
          label={t(`search.quality.${lastQuality}`)}
          startIndex={asTypedCount}
          endIndex={rowCount}
          store={store}
          onSelect={onSelect}
        />
      )}
    </DenseText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, marginHorizontal: 4 },
});
