import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SavedPlace } from '../db/savedPlaces';
import { findSavedPlace, getPrimaryPlace } from '../services/places/savedPlaceRules';
import type { GeoPoint } from '../utils/geodesy';
import type { AppState, AppStore } from './appStore';
import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore(), selector);
}

export function usePrimaryPlace(): SavedPlace | null {
  return useAppState(getPrimaryPlace);
}

export function useSavedPlace(point: GeoPoint): SavedPlace | null {
  return useAppState((state) => findSavedPlace(state.savedPlaces, point));
}
