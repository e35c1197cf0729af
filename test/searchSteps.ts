import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from './renderApp';

export async function typeQuery(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Place, link or coordinates'), text);
  await advanceTime();
}

/** Opens Search from Home and types `text`. */
export async function searchFromHome(text: string) {
  await pressButton('Search a town');
  await typeQuery(text);
}

/** Searches from Home and opens the first row whose text matches `rowName`. */
export async function openFromSearch(text: string, rowName: RegExp) {
  await searchFromHome(text);
  fireEvent.press(screen.getAllByRole('button', { name: rowName })[0]);
  await advanceTime();
}
