import type { Formatter } from '@/services/i18n/formatter';

import { MAX_LOCATION_TEXT_LENGTH } from './parseLocationText';
import type { LocationTextError } from './types';

const MAX_QUOTED_LENGTH = 60;

export function formatLocationTextError(
  { t }: Formatter,
  { reason, value }: LocationTextError,
): { title: string; message: string } {
  const characters = [...value];
  const quotedValue =
    characters.length > MAX_QUOTED_LENGTH
      ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
      : value;
  return {
    title: t(`locationText.${reason}.title`),
    message: t(`locationText.${reason}.message`, {
      value: quotedValue,
      limit: MAX_LOCATION_TEXT_LENGTH,
    }),
  };
}
