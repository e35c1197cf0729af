import type { ReactElement } from 'react';

import { getEclipse } from '../../../db/eclipses';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { EclipseSwitcher } from '../../verdict/EclipseSwitcher';

export function HomeScreen(): ReactElement {
  return (
    <Screen header={null}>
      <EclipseSwitcher eclipse={getEclipse('2027-08-02')} onEclipseChange={() => undefined} />
      <EmptyState icon="search" title="Umbrario" />
    </Screen>
  );
}
