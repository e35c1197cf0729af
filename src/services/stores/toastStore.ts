import { createStore } from 'zustand';

import type { ReadableStore, StoreContext } from './storeContext';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 6000;

/** A labelled button of a toast or a notice. */
export interface Action {
  label: string;
  onPress(): void;
}

export interface Toast {
  message: string;
  action?: Action;
}

export interface ToastStore extends ReadableStore<Toast | null> {
  /** Returns a function that hides `toast` early; it has no effect on a later toast. */
  showToast(toast: Toast): () => void;
  hideToast(): void;
}

export function createToastStore({ addDisposer }: StoreContext): ToastStore {
  const { getState, setState, subscribe } = createStore<Toast | null>(() => null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hideToast(): void {
    clearTimeout(timer);
    setState(null, true);
  }

  function showToast(toast: Toast): () => void {
    clearTimeout(timer);
    timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    setState(toast, true);
    return () => {
      if (getState() === toast) hideToast();
    };
  }

  addDisposer(hideToast);
  return { getState, subscribe, showToast, hideToast };
}
