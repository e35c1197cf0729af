import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocationTextError } from '@/services/locationText/errorText';
import { MAX_QUERY_LENGTH, type SearchResult } from '@/services/search/searchLocations';

interface SearchMessageProps {
  query: string;
  result: SearchResult;
  hasDrawing: boolean;
  onPickOnMap(): void;
}

/** The state without rows: an empty query, no match, or an invalid query. */
export function SearchMessage({
  query,
  result,
  hasDrawing,
  onPickOnMap,
}: SearchMessageProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const action = { label: t('search.pickOnMap'), onPress: onPickOnMap };
  if (result.kind === 'invalid') {
    const text =
      result.reason === 'tooLong'
        ? {
            title: t('search.tooLong.title'),
            message: t('search.tooLong.message', { limit: MAX_QUERY_LENGTH }),
          }
        : formatLocationTextError(format, result);
    return <EmptyState icon={hasDrawing ? 'locate-outline' : null} {...text} action={action} />;
  }
  const state = query === '' ? 'start' : 'noMatch';
  const icon = query === '' ? 'search' : 'map-outline';
  return (
    <EmptyState
      icon={hasDrawing ? icon : null}
      title={t(`search.${state}.title`)}
      message={t(`search.${state}.message`, { query })}
      action={action}
    />
  );
}
