import { fireEvent, screen } from '@testing-library/react-native';

import { findLocation } from '../../../../dev/sampleLocations';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { searchFromHome, typeQuery } from '../../../../test/searchSteps';

async function renderSearch(text: string, eclipseId?: string) {
  await renderApp({ routes: [{ name: 'Search', params: { eclipseId } }] });
  await typeQuery(text);
}

test('a row names its kind, region and country', async () => {
  await renderSearch('  VALDEVAQUEROS ');
  expect(screen.getByText('Beach · Cádiz, Spain')).toBeOnTheScreen();
});

test('a row that is found by an alternate name shows that name', async () => {
  await renderSearch('mahon');
  expect(screen.getByText(/Also called Mahón/)).toBeOnTheScreen();
});

test('a spelling correction is labelled', async () => {
  await renderSearch('tarrifa');
  expect(screen.getByText('Did you mean…')).toBeOnTheScreen();
});

test('the viewport of a link is labelled', async () => {
  await renderSearch('https://www.google.com/maps/@36.0143,-5.6044,12z');
  expect(screen.getByText('Centre of the map in this link')).toBeOnTheScreen();
});

test('scrolling renders the remaining rows', async () => {
  await renderSearch('villanueva');
  fireEvent.scroll(screen.getByTestId('search-results'), {
    nativeEvent: { contentOffset: { y: 10 } },
  });
  expect(screen.getAllByText(/^(City|Town|Village|District) · /)).toHaveLength(20);
});

describe('the eclipse filter', () => {
  test('is absent until an eclipse is chosen', async () => {
    await renderApp();
    await searchFromHome('tarifa');
    expect(screen.queryByText(/^(Total|Partial|Not visible)$/)).not.toBeOnTheScreen();
  });

  test('is the eclipse that was chosen on Home', async () => {
    await renderApp();
    await pressButton(/^2 Aug 2027/);
    await searchFromHome('tarifa');
    expect(screen.getByText('Eclipse of 2 Aug 2027')).toBeOnTheScreen();
  });

  test('has the local date of the primary place', async () => {
    await renderApp({
      savedPlaces: [{ location: findLocation('Anchorage') }],
      routes: [{ name: 'Search', params: { eclipseId: '2029-06-12' } }],
    });
    expect(screen.getByText('Eclipse of 11 Jun 2029')).toBeOnTheScreen();
  });

  test('gives each row its verdict', async () => {
    await renderSearch('tarifa', '2027-08-02');
    expect(screen.getAllByRole('button', { name: 'Tarifa' })[0]).toHaveTextContent(/4 min 39 s/);
  });

  test('is cleared by one tap', async () => {
    await renderSearch('tarifa', '2027-08-02');
    await pressButton('Clear the filter for the eclipse of 2 Aug 2027');
    expect(screen.queryByText('Total')).not.toBeOnTheScreen();
  });

  test('is the eclipse that a row opens, even if an earlier one is visible there', async () => {
    await renderSearch('las palmas de gran canaria', '2027-08-02');
    await pressButton('Las Palmas de Gran Canaria');
    expect(screen.getByRole('button', { name: /2 Aug 2027/ })).toBeOnTheScreen();
  });
});

test('an out-of-range latitude is named', async () => {
  await renderSearch('96.5, -5.6');
  expect(screen.getByText(/Latitude 96.5 is out of range/)).toBeOnTheScreen();
});

test('a query of 101 characters shows the length limit', async () => {
  await renderSearch('a'.repeat(101));
  expect(screen.getByText('A search can have up to 100 characters.')).toBeOnTheScreen();
});

test('a query without a match is quoted', async () => {
  await renderSearch('qqqzzz');
  expect(screen.getByText(/Nothing matches “qqqzzz”/)).toBeOnTheScreen();
});

test('a town with the wrong province is named with its own', async () => {
  await renderSearch('Ronda, Cádiz');
  expect(screen.getByText(/Did you mean Ronda \(Málaga, Spain\)\?$/)).toBeOnTheScreen();
});

test('a town with the wrong province can be searched without it', async () => {
  await renderSearch('Ronda, Cádiz');
  await pressButton('Search for Ronda');
  expect(screen.getByText('Town · Málaga, Spain')).toBeOnTheScreen();
});

test('with no match the user can pick on the map', async () => {
  await renderSearch('qqqzzz');
  await pressButton('Pick on the map');
  expect(screen.getByText(/^Tap anywhere/)).toBeOnTheScreen();
});
