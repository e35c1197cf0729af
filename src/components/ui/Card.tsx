import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { getSurfaceStyles } from './colorStyles';
import { CARD_RADIUS } from './metrics';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps): ReactElement {
  const { surface } = getSurfaceStyles(useTheme());
  return <View style={[styles.card, surface, isPadded && styles.padded, style]} {...viewProps} />;
}

/** A card with a divider between each two children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const { divider } = getSurfaceStyles(useTheme());
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={divider} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: 16, gap: 12 },
});
