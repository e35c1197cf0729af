import { useFocusEffect } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { PositionFix } from '@/services/adapters/locationProvider';
import { canReceiveFixes } from '@/services/location/locationAccess';
import type { PositionFailure, PositionState } from '@/services/stores/positionStore';

import { useFocusedStore } from './useFocusedStore';
import { useStores } from './useStores';

export type PositionRequestStatus = 'idle' | 'locating' | PositionFailure;

export interface PositionRequest {
  status: PositionRequestStatus;
  /** Resolves to null on failure, on cancellation, and at once while a request is in progress. */
  requestFix(): Promise<PositionFix | null>;
  /** Cancels the request in progress and clears its failure. Losing focus does the same. */
  cancelRequest(): void;
}

function isFailureResolved(status: PositionRequestStatus, state: PositionState): boolean {
  if (status === 'timeout') return state.isFixLive;
  if (status === 'serviceOff') return state.access !== 'serviceOff';
  return status === 'denied' && canReceiveFixes(state.access);
}

/** The progress of one screen's request to the position store. A failure ends with its cause. */
export function usePositionRequest(): PositionRequest {
  const { position } = useStores();
  const [status, setStatus] = useState<PositionRequestStatus>('idle');
  const controllerRef = useRef<AbortController | null>(null);
  if (useFocusedStore(position, (state) => isFailureResolved(status, state))) setStatus('idle');

  function cancelRequest(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setStatus('idle');
  }
  useFocusEffect(() => cancelRequest);

  async function requestFix(): Promise<PositionFix | null> {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    setStatus('locating');
    const result = await position.requestFix(controllerRef.current.signal);
    if (result.status === 'cancelled') return null;
    controllerRef.current = null;
    setStatus(result.status === 'located' ? 'idle' : result.status);
    return result.status === 'located' ? result.fix : null;
  }

  return { status, requestFix, cancelRequest };
}
