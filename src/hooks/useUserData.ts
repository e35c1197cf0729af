import { useStore } from 'zustand';

import type { SavedPlace } from '@/db/savedPlaces';
import { findSavedPlace, getPrimaryPlace } from '@/services/places/savedPlaceRules';
import type { UserDataState, UserDataStore } from '@/services/stores/userDataStore';
import type { GeoPoint } from '@/utils/geodesy';

import { useStores } from './useStores';

export function useUserDataStore(): UserDataStore {
  return useStores().userData;
}

export function useUserData<Selection>(selector: (state: UserDataState) => Selection): Selection {
  return useStore(useUserDataStore(), selector);
}

export function usePrimaryPlace(): SavedPlace | null {
  return useUserData(getPrimaryPlace);
}

export function useSavedPlace(point: GeoPoint): SavedPlace | null {
  return useUserData((state) => findSavedPlace(state.savedPlaces, point));
}
