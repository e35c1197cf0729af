import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithStores } from '../../../test/renderWithStores';

import { Sheet } from './Sheet';

async function dragSheet(translationY) {
  fireGestureHandler(getByGestureTestId('sheetDrag'), [{ translationY: 0 }, { translationY }]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function layOutContent(viewportHeight, contentHeight) {
  const content = screen.getByTestId('sheetContent');
  fireEvent(content, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  fireEvent(content, 'contentSizeChange', 360, contentHeight);
}

test.each([
  [200, 1],
  [40, 0],
])('a drag of %d points calls onClose %d times', async (translationY, callCount) => {
  const onClose = jest.fn();
  await renderWithStores(<Sheet title="Rules" onClose={onClose} />);

  await dragSheet(translationY);

  expect(onClose).toHaveBeenCalledTimes(callCount);
});

test('a tap outside calls onClose', async () => {
  const onClose = jest.fn();
  await renderWithStores(<Sheet title="Rules" onClose={onClose} />);

  fireEvent.press(screen.getByTestId('sheetBackdrop'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet without onClose has no close button', async () => {
  await renderWithStores(<Sheet title="Rules" />);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('the overflow button is shown while content lies below', async () => {
  await renderWithStores(<Sheet title="Rules" overflowLabel="More" />);

  layOutContent(300, 600);

  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('the overflow button is hidden at the end of the content', async () => {
  await renderWithStores(<Sheet title="Rules" overflowLabel="More" />);
  layOutContent(300, 600);

  fireEvent.scroll(screen.getByTestId('sheetContent'), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});
