import type { CDPSession, Page } from '@playwright/test';
import type { Point } from '../../mobile/lib/map/camera';

const FRAME_MS = 16;

/** Real touch events, sent through the browser's own input pipeline. */
export class Fingers {
  private points: Point[] = [];

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async on(page: Page): Promise<Fingers> {
    return new Fingers(page, await page.context().newCDPSession(page));
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
    timestamp?: number,
  ) {
    this.points = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  down(...points: Point[]): Promise<void> {
    return this.send('touchStart', points);
  }

  async hold(point: Point): Promise<void> {
    await this.down(point);
    await this.page.waitForTimeout(900);
  }

  /** The browser takes about one step a frame. */
  async moveTo(targets: Point[], steps = 10): Promise<void> {
    const starts = this.points;
    for (let step = 1; step <= steps; step += 1) {
      const along = (from: number, to: number) => from + ((to - from) * step) / steps;
      await this.send(
        'touchMove',
        starts.map(({ x, y }, id) => ({
          x: along(x, targets[id]!.x),
          y: along(y, targets[id]!.y),
        })),
      );
    }
  }

  /** The events carry their own times, so a busy machine doesn't slow the finger down. */
  async flick(from: Point, step: Point, steps: number): Promise<void> {
    const start = Date.now();
    const at = (turn: number) => [{ x: from.x + step.x * turn, y: from.y + step.y * turn }];
    const time = (turn: number) => (start + turn * FRAME_MS) / 1000;
    await this.send('touchStart', at(0), time(0));
    for (let turn = 1; turn < steps; turn += 1) await this.send('touchMove', at(turn), time(turn));
    await Promise.all([
      this.send('touchMove', at(steps), time(steps)),
      this.send('touchEnd', [], time(steps)),
    ]);
  }

  up(): Promise<void> {
    return this.send('touchEnd', []);
  }

  /** Comes to a stop before letting go. */
  async rest(): Promise<void> {
    await this.page.waitForTimeout(FRAME_MS * 10);
    await this.up();
  }
}
