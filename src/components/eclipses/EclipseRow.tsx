import type { ReactElement } from 'react';

import { DenseText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { formatTitleWithDate } from '@/services/i18n/labels';

import { EclipseFacts, type EclipseFactsProps } from './EclipseFacts';
import { Globe } from './Globe';

const GLOBE_ROW_SIZE = 48;

interface EclipseRowProps extends EclipseFactsProps {
  isSelected?: boolean;
  onPress(): void;
}

export function EclipseRow({
  eclipse,
  location,
  isSelected,
  onPress,
}: EclipseRowProps): ReactElement {
  const format = useFormatter();
  const typeName = format.t(`common.eclipseType.${eclipse.type}`);
  return (
    <DenseText>
      <ListRow
        title={formatTitleWithDate(format, typeName, eclipse, location)}
        footer={<EclipseFacts eclipse={eclipse} location={location} />}
        leading={<Globe eclipse={eclipse} size={GLOBE_ROW_SIZE} />}
        isSelected={isSelected}
        onPress={onPress}
      />
    </DenseText>
  );
}
