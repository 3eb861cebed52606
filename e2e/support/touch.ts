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

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    this.points = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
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

  /** Lets go at speed. */
  up(): Promise<void> {
    return this.send('touchEnd', []);
  }

  /** Comes to a stop before letting go. */
  async rest(): Promise<void> {
    await this.page.waitForTimeout(FRAME_MS * 10);
    await this.up();
  }
}
