// The package's root export has no dialog.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from './calendar';

/** From this version on, and on Android, the dialog needs no permission. */
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function ensurePermission(): Promise<boolean> {
  const isRequired =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !isRequired || (await requestCalendarPermissionsAsync()).granted;
}

export const expoCalendar: Calendar = {
  async openEventDialog({ startMs, endMs, timeZone, ...texts }) {
    if (!(await ensurePermission())) return 'permissionDenied';
    const event = { ...texts, startDate: new Date(startMs), endDate: new Date(endMs) };
    const { action } = await createEventInCalendarAsync({ ...event, timeZone }).catch(
      (error: { code?: string }) => {
        // iOS rejects a zone newer than itself, such as America/Coyhaique. The instants stay right.
        if (error.code !== 'ERR_INVALID_TIME_ZONE') throw error;
        return createEventInCalendarAsync(event);
      },
    );
    return action === 'saved' ? 'saved' : 'closed';
  },
};
