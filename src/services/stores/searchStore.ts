import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Eclipse, getEclipse } from '@/db/eclipses';
import { getPlace, type Place } from '@/db/gazetteer';
import type { ObserverLocation } from '@/db/observerLocation';
import { createPlaceLocation } from '@/services/location/resolveLocation';
import { searchLocations, type SearchResult } from '@/services/search/searchLocations';
import type { PlaceMatch } from '@/services/search/searchPlaces';
import { getLocationSummary, type LocationSummary } from '@/services/verdict/locationSummary';

export interface SearchRow {
  location: ObserverLocation;
  /** Null while no eclipse is shown. */
  summary: LocationSummary | null;
  /** Null for coordinates. */
  source: { place: Place; match: PlaceMatch } | null;
}

interface SearchInputs {
  text: string;
  result: SearchResult;
  filterEclipse: Eclipse | null;
  /** How many rows fill the list without scrolling. */
  visibleRowCount: number;
  isScrolled: boolean;
}

export interface SearchState extends SearchInputs {
  /** The eclipse that every row shows and opens: that of a shared link, else the filter. */
  eclipse: Eclipse | null;
  /** The rows in view, or all of them once the list is scrolled. Those matched as typed are first. */
  rows: SearchRow[];
  setText(text: string): void;
  clearFilter(): void;
  setVisibleRowCount(rowCount: number): void;
  showAllRows(): void;
}

export type SearchStore = StoreApi<SearchState>;

/** Enough for the tallest phone, until the list has been measured. */
const INITIAL_ROW_COUNT = 14;

function listRowLocations(
  { result, visibleRowCount, isScrolled }: SearchInputs,
  previousRows: SearchRow[],
): Omit<SearchRow, 'summary'>[] {
  if (result.kind === 'invalid') return [];
  if (result.kind === 'coordinates') return [{ location: result.location, source: null }];
  return result.matches.slice(0, isScrolled ? undefined : visibleRowCount).map((match) => {
    // Summaries are memoised by location object, so a place that stays listed keeps its object.
    const previousRow = previousRows.find(({ source }) => source?.place.id === match.placeId);
    const place = previousRow?.source?.place ?? getPlace(match.placeId);
    return {
      location: previousRow?.location ?? createPlaceLocation(place),
      source: { place, match },
    };
  });
}

/**
 * The state of one Search screen. Its actions compute the rows, so that rendering neither searches
 * nor loads data.
 */
export function createSearchStore(filterEclipseId: string | undefined): SearchStore {
  const filterEclipse = filterEclipseId === undefined ? null : getEclipse(filterEclipseId);
  return createStore<SearchState>()((set, get) => {
    function updateInputs(changes: Partial<SearchInputs>): void {
      const inputs = { ...get(), ...changes };
      const linkedEclipseId = inputs.result.kind === 'coordinates' ? inputs.result.eclipseId : null;
      const eclipse = linkedEclipseId ? getEclipse(linkedEclipseId) : inputs.filterEclipse;
      const rows = listRowLocations(inputs, get().rows).map((row) => ({
        ...row,
        summary: eclipse && getLocationSummary(eclipse, row.location),
      }));
      set({ ...changes, eclipse, rows });
    }

    return {
      text: '',
      result: { kind: 'places', matches: [] },
      filterEclipse,
      visibleRowCount: INITIAL_ROW_COUNT,
      isScrolled: false,
      eclipse: filterEclipse,
      rows: [],
      setText: (text) => updateInputs({ text, result: searchLocations(text), isScrolled: false }),
      clearFilter: () => updateInputs({ filterEclipse: null }),
      setVisibleRowCount: (visibleRowCount) => updateInputs({ visibleRowCount }),
      showAllRows: () => {
        if (!get().isScrolled) updateInputs({ isScrolled: true });
      },
    };
  });
}
