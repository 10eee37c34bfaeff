import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A locator stands for its centre. */
export type TouchTarget = Locator | Point;
export type Direction = 'left' | 'right' | 'up' | 'down';

const MOVE_STEP_COUNT = 8;
const SWIPE_SCREEN_FRACTION = 0.6;
const DIRECTION_VECTORS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

/** Sends trusted touch events through the DevTools protocol. */
export class Touchscreen {
  private position: Point = { x: 0, y: 0 };

  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Waits until a locator is visible, enabled and stable, then taps it. */
  async tap(target: TouchTarget): Promise<void> {
    await ('x' in target ? this.tapRapidly([target]) : target.tap());
  }

  /** Queues all taps at once, so that machine load cannot separate them. */
  async tapRapidly(targets: TouchTarget[]): Promise<void> {
    const points = await Promise.all(targets.map(getPoint));
    await Promise.all(
      points.flatMap(point => [
        this.dispatchTouch('touchStart', [point]),
        this.dispatchTouch('touchEnd', []),
      ]),
    );
  }

  async hold(target: TouchTarget, durationMs: number): Promise<void> {
    await this.touchDown(target);
    await this.page.waitForTimeout(durationMs);
    await this.touchUp();
  }

  /** Swipes over 60% of the screen, along a line through `target` or the centre. */
  async swipe(direction: Direction, target?: TouchTarget): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    const center = { x: width / 2, y: height / 2 };
    const anchor = target === undefined ? center : await getPoint(target);
    const vector = DIRECTION_VECTORS[direction];
    const getPointAt = (fraction: number): Point => ({
      x: vector.x ? center.x + vector.x * width * fraction : anchor.x,
      y: vector.y ? center.y + vector.y * height * fraction : anchor.y,
    });
    await this.drag(
      getPointAt(-SWIPE_SCREEN_FRACTION / 2),
      getPointAt(SWIPE_SCREEN_FRACTION / 2),
    );
  }

  async drag(from: TouchTarget, to: TouchTarget, holdMs = 0): Promise<void> {
    const destination = await getPoint(to);
    await this.touchDown(from);
    await this.page.waitForTimeout(holdMs);
    await this.touchMove(destination);
    await this.touchUp();
  }

  async touchDown(target: TouchTarget): Promise<void> {
    this.position = await getPoint(target);
    await this.dispatchTouch('touchStart', [this.position]);
  }

  async touchMove(target: TouchTarget): Promise<void> {
    const start = this.position;
    const end = await getPoint(target);
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      this.position = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await this.dispatchTouch('touchMove', [this.position]);
    }
  }

  async touchUp(): Promise<void> {
    await this.dispatchTouch('touchEnd', []);
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

/** Scrolls a locator into view and waits until it has stopped moving. */
export async function getPoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error(`${target} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
