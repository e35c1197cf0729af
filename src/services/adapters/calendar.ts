import type { TimeInterval } from '@/utils/time';

export interface CalendarEvent extends TimeInterval {
  title: string;
  /** IANA name. */
  timeZone: string;
  location: string;
  notes: string;
}

/** `closed` is a cancelled dialog, or any dialog on Android, which reports no outcome. */
export type CalendarOutcome = 'saved' | 'closed' | 'permissionDenied';

export interface Calendar {
  /** Opens the system's dialog for a new event. Rejects when there is no calendar app. */
  openEventDialog(event: CalendarEvent): Promise<CalendarOutcome>;
}
