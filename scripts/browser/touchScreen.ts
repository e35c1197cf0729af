import type { CDPSession, Page } from 'playwright-core';

import { interpolateLinear } from '@/utils/math';

export interface TouchPoint {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 20;
const STEP_INTERVAL_MS = 16;
const LONG_PRESS_MS = 900;
/** A finger that rests this long before it lifts starts no inertia. */
const REST_MS = 150;

function interpolatePoint(start: TouchPoint, end: TouchPoint, step: number): TouchPoint {
  return {
    x: interpolateLinear(start.x, end.x, step / MOVE_STEP_COUNT),
    y: interpolateLinear(start.y, end.y, step / MOVE_STEP_COUNT),
  };
}

/** Sends real touch events, which Playwright's own API does only for a tap. */
export class TouchScreen {
  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attachToPage(page: Page): Promise<TouchScreen> {
    return new TouchScreen(page, await page.context().newCDPSession(page));
  }

  async tapPoint(point: TouchPoint, tapCount = 1): Promise<void> {
    // Sent together, so that a busy machine cannot stretch the gap between two taps.
    await Promise.all(
      Array.from({ length: tapCount }).flatMap(() => [
        this.sendEvent('touchStart', [point]),
        this.sendEvent('touchEnd', []),
      ]),
    );
  }

  async holdPoint(point: TouchPoint): Promise<void> {
    await this.sendEvent('touchStart', [point]);
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await this.sendEvent('touchEnd', []);
  }

  async pressFingers(points: TouchPoint[]): Promise<void> {
    await this.sendEvent('touchStart', points);
  }

  async moveFingers(starts: TouchPoint[], ends: TouchPoint[]): Promise<void> {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const points = starts.map((start, index) => interpolatePoint(start, ends[index], step));
      await this.sendEvent('touchMove', points);
      await this.page.waitForTimeout(STEP_INTERVAL_MS);
    }
  }

  async liftFingers(): Promise<void> {
    await this.sendEvent('touchEnd', []);
  }

  /** Drags one finger or pinches two, and comes to rest before lifting them. */
  async dragFingers(starts: TouchPoint[], ends: TouchPoint[]): Promise<void> {
    await this.pressFingers(starts);
    await this.moveFingers(starts, ends);
    await this.restFingers(ends);
    await this.liftFingers();
  }

  /** Lifts the finger while it moves. The events carry their times, so load cannot slow it. */
  async flingFinger(start: TouchPoint, end: TouchPoint): Promise<void> {
    const startMs = Date.now();
    const getTimeS = (step: number): number => (startMs + step * STEP_INTERVAL_MS) / 1000;
    await this.sendEvent('touchStart', [start], getTimeS(0));
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await this.sendEvent('touchMove', [interpolatePoint(start, end, step)], getTimeS(step));
    }
    await this.sendEvent('touchEnd', [], getTimeS(MOVE_STEP_COUNT));
  }

  /** A resting finger still reports tiny movements, which bring its velocity down to zero. */
  private async restFingers(points: TouchPoint[]): Promise<void> {
    await this.page.waitForTimeout(REST_MS);
    await this.moveFingers(
      points,
      points.map(({ x, y }) => ({ x: x + 0.5, y })),
    );
  }

  private async sendEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: TouchPoint[],
    timestamp?: number,
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
}
