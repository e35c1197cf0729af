import { useOpenTappedAlert } from '@/hooks/useOpenTappedAlert';

/** Render it inside the navigation container, after the navigator. */
export function AlertTapHandler(): null {
  useOpenTappedAlert();
  return null;
}
