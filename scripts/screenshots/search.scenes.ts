import type { Scene } from './scene';

function createScene(name: string, text: string, eclipseId?: string): Scene {
  return {
    name: `search-${name}`,
    routes: [{ name: 'Search', params: { eclipseId } }],
    runSteps: (page) => page.getByRole('textbox').fill(text),
  };
}

export const scenes: Scene[] = [
  createScene('start', ''),
  createScene('results', 'san fer'),
  createScene('verdicts', 'villanueva', '2027-08-02'),
  createScene('coordinates', '36°00\'51"N 5°36\'16"O'),
  createScene('out-of-range', '96.5, -5.6'),
  createScene('no-match', 'qqqzzz'),
];
