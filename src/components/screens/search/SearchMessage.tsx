import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatter } from '@/hooks/useFormatter';
import {
  type InvalidQueryReason,
  MAX_QUERY_LENGTH,
  type SearchResult,
} from '@/services/search/searchLocations';

const TITLE_KEYS = {
  latitudeOutOfRange: 'coordinates',
  longitudeOutOfRange: 'coordinates',
  minutesOutOfRange: 'coordinates',
  secondsOutOfRange: 'coordinates',
  ambiguousCoordinates: 'coordinates',
  incompleteCoordinates: 'incomplete',
  linkWithoutCoordinates: 'link',
  tooLong: 'length',
} as const satisfies Record<InvalidQueryReason, string>;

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
  const { t } = useFormatter();
  const action = { label: t('search.pickOnMap'), onPress: onPickOnMap };
  if (result.kind === 'invalid') {
    return (
      <EmptyState
        icon={hasDrawing ? 'locate-outline' : null}
        title={t(`search.invalidTitle.${TITLE_KEYS[result.reason]}`)}
        message={t(`search.invalid.${result.reason}`, {
          value: result.value,
          limit: MAX_QUERY_LENGTH,
        })}
        action={action}
      />
    );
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
