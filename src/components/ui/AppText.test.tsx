import { render, screen } from '@testing-library/react-native';

import { AppText, DenseText } from './AppText';

test('body text follows the system font scale up to 2', () => {
  render(<AppText>Tarifa</AppText>);
  expect(screen.getByText('Tarifa')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('dense text follows the system font scale up to 1.3', () => {
  render(<AppText>Tarifa</AppText>, { wrapper: DenseText });
  expect(screen.getByText('Tarifa')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

test('display text keeps its size', () => {
  render(<AppText variant="display">Total</AppText>);
  expect(screen.getByText('Total')).toHaveProp('maxFontSizeMultiplier', 1);
});
