import { createSearchStore } from './searchStore';

function createStoreWithText(text: string, eclipseId?: string) {
  const store = createSearchStore(eclipseId);
  store.getState().setVisibleRowCount(6);
  store.getState().setText(text);
  return store;
}

test('only the rows in view are built', () => {
  expect(createStoreWithText('san').getState().rows).toHaveLength(6);
});

test('scrolling builds all rows', () => {
  const store = createStoreWithText('san');
  store.getState().showAllRows();
  expect(store.getState().rows).toHaveLength(20);
});

test('a keystroke after scrolling builds only the rows in view', () => {
  const store = createStoreWithText('san');
  store.getState().showAllRows();
  store.getState().setText('sant');
  expect(store.getState().rows).toHaveLength(6);
});

test('a place that stays listed keeps its summary', () => {
  const store = createStoreWithText('marbell', '2027-08-02');
  const { summary } = store.getState().rows[0];
  store.getState().setText('marbella');
  expect(store.getState().rows[0].summary).toBe(summary);
});

test('the eclipse of a shared link takes precedence over the filter', () => {
  const link = 'umbrario://place?lat=36.0143&lon=-5.6044&eclipse=2028-01-26';
  expect(createStoreWithText(link, '2027-08-02').getState().rows[0].summary.verdict).toBe(
    'annular',
  );
});
