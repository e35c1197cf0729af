import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface DisclosureRowProps {
  title: string;
  isExpanded: boolean;
  onPress(): void;
}

/** A row that shows or hides the content below it. */
export function DisclosureRow({ title, isExpanded, onPress }: DisclosureRowProps): ReactElement {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress}>
      <ListRow
        title={title}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        }
      />
    </Touchable>
  );
}
