import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { createSavedPlace, ENGLISH, TARIFA } from '../../../test/alertFixtures';
import {
  createIosWidgetPublisher,
  type IosWidgetProps,
} from '@/services/adapters/iosWidgetPublisher';
import { buildWidgetTimeline } from '@/services/widget/widgetTimeline';

import { EclipseWidget } from './EclipseWidget';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

interface ViewNode {
  type: string;
  props: { children?: unknown; timerInterval?: { lower: Date; upper: Date } };
}

/** Publishes Tarifa's timeline on the eve of the eclipse, and returns what expo-widgets received. */
async function publishTimeline() {
  const updateTimeline = jest.fn();
  (createWidget as jest.Mock).mockReturnValue({ updateTimeline });
  await createIosWidgetPublisher(EclipseWidget).publishTimeline(
    buildWidgetTimeline({
      primaryPlace: createSavedPlace(TARIFA),
      format: ENGLISH,
      nowMs: Date.parse('2027-08-01T12:00:00Z'),
      dailyEntryLimit: 60,
    }),
  );
  const entries: { date: Date; props: IosWidgetProps }[] = updateTimeline.mock.calls[0][0];
  return { entries, layoutSource: (createWidget as jest.Mock).mock.lastCall[1] as string };
}

/** Runs the layout as the extension does: from its source text, with @expo/ui as globals. */
function renderTexts(layoutSource: string, props: object, widgetFamily: string) {
  const nodes: ViewNode[] = [];
  const createNode = (type: string, nodeProps: ViewNode['props']) =>
    nodes.push({ type, props: nodeProps });
  const views = ['HStack', 'Image', 'Spacer', 'Text', 'VStack'].map((name) => [name, name]);
  const globals = { _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode, _jsxFileName: '' };
  const render = runInNewContext(`(${layoutSource})`, {
    ...modifiers,
    ...Object.fromEntries(views),
    ...globals,
  });
  render(props, { widgetFamily });
  return nodes
    .filter(({ type }) => type === 'Text')
    .map(({ props: { children, timerInterval } }) => timerInterval?.upper.getTime() ?? children);
}

describe.each(['systemSmall', 'systemMedium'])('the %s iOS widget', (family) => {
  test('shows the days to go', async () => {
    const { entries, layoutSource } = await publishTimeline();
    expect(renderTexts(layoutSource, entries[0].props, family)).toEqual([
      'Place 0',
      '1',
      'day to go',
      'Total · 2 Aug 2027',
    ]);
  });

  test('runs a live timer to the next contact', async () => {
    const { entries, layoutSource } = await publishTimeline();
    const [, timerEndMs, caption] = renderTexts(layoutSource, entries[1].props, family);
    expect([timerEndMs, caption]).toEqual([entries[2].date.getTime(), 'Eclipse begins']);
  });
});

test("WidgetKit's placeholder renders without props", async () => {
  const { layoutSource } = await publishTimeline();
  expect(renderTexts(layoutSource, {}, 'systemSmall')).toEqual(['Umbrario']);
});

test('the props hold no null or undefined, which a property list cannot store', async () => {
  const { entries } = await publishTimeline();
  const values = entries.flatMap(({ props }) => Object.values({ ...props.entry, ...props.colors }));
  expect(new Set(values.map((value) => typeof value))).toEqual(new Set(['string', 'number']));
});
