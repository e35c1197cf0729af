import type { Stores } from './createStores';

/** The work of the background task. Resolves to whether both are now up to date. */
export async function refreshAlertsAndWidget({ alerts, widget }: Stores): Promise<boolean> {
  const { hasFailure } = await alerts.reconcileSchedule();
  return (await widget.publishTimeline()) && !hasFailure;
}
