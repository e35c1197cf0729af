import type { IconName } from '@/components/ui/Icon';
import type { AlertKind } from '@/db/settings';

export const ALERT_KIND_ICONS: Record<AlertKind, IconName> = {
  dayBefore: 'calendar-clear-outline',
  hourBefore: 'time-outline',
  tenMinBefore: 'hourglass-outline',
  totalityStart: 'ellipse-outline',
  totalityEnd: 'glasses-outline',
};
