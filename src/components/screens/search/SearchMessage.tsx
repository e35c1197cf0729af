import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatter } from '@/hooks/useFormatter';
import { formatRegion } from '@/services/i18n/labels';
import { formatLocationTextError } from '@/services/locationText/errorText';
import { MAX_QUERY_LENGTH } from '@/services/search/searchLocations';
import type { SearchStore } from '@/services/stores/searchStore';
import { getLocalizedName } from '@/utils/placeName';

/** With room for fewer rows above the keyboard, a drawing would push the message behind it. */
const MIN_ROW_COUNT_FOR_DRAWING = 7;

interface SearchMessageProps {
  store: SearchStore;
  onPickOnMap(): void;
}

/** The state without rows: an empty query, no match, a wrong region, or an invalid query. */
export function SearchMessage({ store, onPickOnMap }: SearchMessageProps): ReactElement {
  const { text, result, visibleRowCount, setText } = useStore(store);
  const query = text.trim();
  const hasDrawing = visibleRowCount >= MIN_ROW_COUNT_FOR_DRAWING;
  const format = useFormatter();
  const { t } = format;
  const action = { label: t('search.pickOnMap'), onPress: onPickOnMap };
  if (result.kind === 'invalid') {
    const errorText =
      result.reason === 'tooLong'
        ? {
            title: t('search.tooLong.title'),
            message: t('search.tooLong.message', { limit: MAX_QUERY_LENGTH }),
          }
        : formatLocationTextError(format, result);
    return (
      <EmptyState icon={hasDrawing ? 'locate-outline' : null} {...errorText} action={action} />
    );
  }
  if (result.kind === 'places' && result.placeOutsideArea) {
    const name = getLocalizedName(result.placeOutsideArea.name, format.language);
    const region = formatRegion(format, result.placeOutsideArea);
    return (
      <EmptyState
        icon={hasDrawing ? 'map-outline' : null}
        title={t('search.outsideArea.title')}
        message={t('search.outsideArea.message', { query, name, region })}
        action={{ label: t('search.outsideArea.action', { name }), onPress: () => setText(name) }}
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
