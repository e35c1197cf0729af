import { createContext } from 'react';

import type { Formatter } from '../services/i18n/formatter';
import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
