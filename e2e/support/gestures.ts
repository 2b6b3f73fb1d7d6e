import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger horizontally from the center of `target`. A negative `distance` moves left. */
export async function swipeHorizontally(target: Locator, distance: number) {
  // Hovering waits until the target is visible, stable and not covered.
  await target.hover();
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const point = { x: start.x + (distance * step) / STEP_COUNT, y: start.y };
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [point],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
