import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { findLocation } from '../../../dev/sampleLocations';
import { NORTHERN_LIMIT_TEXT } from '../../../test/locations';
import { renderWithStores } from '../../../test/renderWithStores';
import { getEclipse } from '@/db/eclipses';

import { LocationMap } from './LocationMap';
import { PathPreview } from './PathPreview';

const eclipse = getEclipse('2027-08-02');

async function renderCard(card: ReactElement, height: number) {
  await renderWithStores(card);
  const button = screen.getByRole('button', { name: 'Open the map' });
  fireEvent(button, 'layout', { nativeEvent: { layout: { width: 350, height } } });
  // The map's data and the icon font load asynchronously.
  await act(() => jest.advanceTimersByTimeAsync(0));
  return button;
}

function getLabelTexts(): string[] {
  return screen.root
    .findAll(({ props }) => Boolean(props.content))
    .map(({ props }) => props.content);
}

describe('PathPreview', () => {
  it('opens the map when pressed', async () => {
    const onPress = jest.fn();
    fireEvent.press(
      await renderCard(<PathPreview eclipse={eclipse} location={null} onPress={onPress} />, 132),
    );
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('labels the contours of a partial eclipse', async () => {
    await renderCard(
      <PathPreview eclipse={getEclipse('2029-01-14')} location={null} onPress={jest.fn()} />,
      132,
    );
    expect(getLabelTexts()).toContainEqual(expect.stringMatching(/^\d0%$/));
  });
});

describe('LocationMap', () => {
  it('shows the key of the skyline layer where it draws that layer', async () => {
    const props = { eclipse: getEclipse('2028-01-26'), location: findLocation('Barcelona') };
    await renderCard(<LocationMap {...props} onPress={jest.fn()} />, 200);
    expect(screen.getByText('Behind hills')).toBeOnTheScreen();
  });

  it('names the nearer limit and the nearest destination of a location on the limit', async () => {
    await renderCard(
      <LocationMap
        eclipse={eclipse}
        location={findLocation(NORTHERN_LIMIT_TEXT)}
        onPress={jest.fn()}
      />,
      200,
    );
    expect(getLabelTexts()).toEqual(expect.arrayContaining(['Northern limit', 'Tolox']));
  });
});
