import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';

import type { PositionFix } from '@/services/adapters/locationProvider';
import type { LocationAccess } from '@/services/location/locationAccess';
import type { Action } from '@/services/stores/toastStore';

import { useFocusedStore } from './useFocusedStore';
import { useFormatter } from './useFormatter';
import { useShowToast } from './useShowToast';
import { useStores } from './useStores';

/** Keeps the shared watch running while the screen has focus. It never prompts. */
export function usePositionWatch(isEnabled = true): void {
  const { position } = useStores();
  useFocusEffect(() => (isEnabled ? position.acquireWatch() : undefined));
}

/** Null until it has been read. */
export function useLocationAccess(): LocationAccess | null {
  return useFocusedStore(useStores().position, ({ access }) => access);
}

/** The button that resolves `access`: the system's prompt, or the right page of its settings. */
export function useLocationAccessAction(): Action {
  const { t } = useFormatter();
  const { position } = useStores();
  const showToast = useShowToast();
  const access = useLocationAccess();
  return {
    label: t(`position.action.${access === null || access === 'granted' ? 'denied' : access}`),
    onPress: () =>
      void position
        .requestAccess()
        .catch(() => showToast({ message: t('position.settingsUnavailable') })),
  };
}

/** One live fix, if the permission is already granted. The watch is released once it arrives. */
export function useFirstFix(): PositionFix | null {
  const { position } = useStores();
  const [firstFix, setFirstFix] = useState<PositionFix | null>(null);
  const liveFix = useFocusedStore(
    position,
    ({ fix, isFixLive }) => firstFix ?? (isFixLive ? fix : null),
  );
  if (liveFix !== firstFix) setFirstFix(liveFix);
  usePositionWatch(liveFix === null);
  return liveFix;
}
