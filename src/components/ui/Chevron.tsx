import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Ends a row that opens another screen or a sheet. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}
