import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { CalendarOutcome } from '@/services/adapters/calendar';
import { formatPlainCoordinates } from '@/services/sharing/mapLinks';
import { buildCalendarEvent, formatShareMessage } from '@/services/sharing/sharedText';

import { useFormatter } from './useFormatter';
import { useLocationTitle } from './useLocationTitle';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

// Each hook returns a press handler. Texts are built on the press, never during a render.

function useCopyText(): (text: string, confirmation: string) => void {
  const { t } = useFormatter();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return (text, confirmation) => {
    clipboard.copyText(text).then(
      () => showToast({ message: confirmation }),
      () => showToast({ message: t('sharing.copy.failed') }),
    );
  };
}

export function useCopyCoordinates(location: ObserverLocation): () => void {
  const { t } = useFormatter();
  const copyText = useCopyText();
  return () => {
    const coordinates = formatPlainCoordinates(location);
    copyText(coordinates, t('sharing.copy.coordinatesCopied', { coordinates }));
  };
}

export function useShareLocation(eclipse: Eclipse, location: ObserverLocation): () => void {
  const format = useFormatter();
  const { t } = format;
  const { shareSheet } = useServices();
  const title = useLocationTitle(location);
  const showToast = useShowToast();
  const copyText = useCopyText();
  return () => {
    const message = formatShareMessage(format, { eclipse, location, title });
    const copyAction = {
      label: t('sharing.copy.message'),
      onPress: () => copyText(message, t('sharing.copy.messageCopied')),
    };
    shareSheet
      .shareText(message)
      .catch(() => showToast({ message: t('sharing.shareFailed'), action: copyAction }));
  };
}

/** The handler has no effect for an eclipse that is not visible at `location`. */
export function useAddToCalendar(eclipse: Eclipse, location: ObserverLocation): () => void {
  const format = useFormatter();
  const { t } = format;
  const { calendar, linking } = useServices();
  const title = useLocationTitle(location);
  const showToast = useShowToast();

  function reportOutcome(outcome: CalendarOutcome): void {
    if (outcome === 'saved') showToast({ message: t('sharing.calendar.saved') });
    if (outcome === 'permissionDenied') {
      showToast({
        message: t('sharing.calendar.permissionDenied'),
        action: { label: t('common.openSettings'), onPress: () => void linking.openSettings() },
      });
    }
  }

  return () => {
    const event = buildCalendarEvent(format, { eclipse, location, title });
    if (!event) return;
    calendar
      .openEventDialog(event)
      .then(reportOutcome, () => showToast({ message: t('sharing.calendar.failed') }));
  };
}

export function useOpenDirections(location: ObserverLocation): () => void {
  const { t } = useFormatter();
  const { linking } = useServices();
  const showToast = useShowToast();
  const copyAction = { label: t('sharing.copyCoordinates'), onPress: useCopyCoordinates(location) };
  return () => {
    linking
      .openDirections(location)
      .catch(() => showToast({ message: t('sharing.directionsFailed'), action: copyAction }));
  };
}
