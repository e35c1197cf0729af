import { readFileSync } from 'node:fs';
import path from 'node:path';

import { requireOptionalNativeModule } from 'expo';

import { type ColorToken, darkTheme } from '@/services/theme/colors';

import { createAndroidWidgetPublisher } from './androidWidgetPublisher';
import type { WidgetEntry } from './widgetPublisher';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const COLORS_PATH = path.join(
  __dirname,
  '../../../modules/eclipse-widget/android/src/main/res/values/colors.xml',
);

const ENTRIES: WidgetEntry[] = [
  { startMs: 1, glyph: 'total', title: 'Tarifa', value: '2', caption: 'days to go', detail: '' },
];

test('the Android module receives the timeline as JSON', async () => {
  const publishTimeline = jest.fn();
  jest.mocked(requireOptionalNativeModule).mockReturnValue({ publishTimeline });
  await createAndroidWidgetPublisher().publishTimeline(ENTRIES);
  expect(JSON.parse(publishTimeline.mock.calls[0][0])).toEqual(ENTRIES);
});

test('a build without the Android module publishes without an error', async () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
  await expect(createAndroidWidgetPublisher().publishTimeline(ENTRIES)).resolves.toBeUndefined();
});

test("the Android widget's colours are those of the dark theme", () => {
  const matches = readFileSync(COLORS_PATH, 'utf8').matchAll(/"eclipse_widget_(\w+)">(#\w+)/g);
  const colors = [...matches].map(([, name, value]) => ({
    token: name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase()) as ColorToken,
    value,
  }));
  expect(colors).not.toHaveLength(0);
  expect(colors.filter(({ token, value }) => darkTheme.colors[token] !== value)).toEqual([]);
});
