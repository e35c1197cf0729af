import type { Stores } from './createStores';

/** The work of the background task. Resolves to whether both are now up to date. */
export async function refreshAlertsAndWidget({
  alerts,
  storage,
  widget,
}: Stores): Promise<boolean> {
  if (storage.getState().failedReadCount > 0) return false;
  const { hasFailure } = await alerts.reconcile();
  return (await widget.publishTimeline()) && !hasFailure;
}
