import type { IconName } from '@/components/ui/Icon';
import type { SkyCondition } from '@/services/forecast/forecastSummary';
import type { ColorToken } from '@/services/theme/colors';

export const SKY_CONDITION_ICONS: Record<SkyCondition, { name: IconName; color: ColorToken }> = {
  clear: { name: 'sunny', color: 'sun' },
  mostlyClear: { name: 'partly-sunny', color: 'sun' },
  highCloud: { name: 'partly-sunny-outline', color: 'sun' },
  partlyCloudy: { name: 'partly-sunny', color: 'textSecondary' },
  mostlyCloudy: { name: 'cloudy', color: 'textSecondary' },
  overcast: { name: 'cloud', color: 'textSecondary' },
  unknown: { name: 'cloud-outline', color: 'textSecondary' },
};
