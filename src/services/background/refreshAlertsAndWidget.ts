import { RecordStorage } from '@/db/storage/recordStorage';
import { loadUserData } from '@/db/userData';
import { reconcileAlerts } from '@/services/alerts/reconcileAlerts';
import { Formatter } from '@/services/i18n/formatter';
import { resolveLanguage } from '@/services/i18n/i18n';
import { getPrimaryPlace } from '@/services/places/savedPlaceRules';
import type { Services } from '@/services/services';
import { publishWidget } from '@/services/widget/publishWidget';

export type BackgroundServices = Pick<
  Services,
  'alertScheduler' | 'clock' | 'createId' | 'storage' | 'widgetPublisher'
>;

/** Brings the alerts and the widget up to date from storage alone. Resolves to whether it did. */
export async function refreshAlertsAndWidget(
  { alertScheduler, clock, createId, storage, widgetPublisher }: BackgroundServices,
  systemLanguageCodes: (string | null)[],
): Promise<boolean> {
  const records = new RecordStorage(storage);
  const userData = await loadUserData(records, createId);
  // A place that could not be read looks like a deleted one, so nothing may change.
  if (records.getStatus().failedReadCount > 0) return false;

  const { language, use24h } = userData.settings;
  const format = new Formatter(resolveLanguage(language, systemLanguageCodes), use24h);
  const { hasFailure } = await reconcileAlerts({
    scheduler: alertScheduler,
    clock,
    format,
    userData,
    isUserDataComplete: true,
  });
  const isPublished = await publishWidget(widgetPublisher, {
    primaryPlace: getPrimaryPlace(userData),
    format,
    nowMs: clock.getTimeMs(),
  });
  return isPublished && !hasFailure;
}
