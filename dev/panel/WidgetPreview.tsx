import type { FakeWidgetPublisher } from '../standIns/fakeWidgetPublisher';

export function WidgetPreview(_props: { publisher: FakeWidgetPublisher; nowMs: number }): null {
  return null;
}
