import {expect, type Locator} from '@playwright/test';

const STEP_COUNT = 10;

interface Translation {
  x?: number;
  y?: number;
}

/** Drags a finger from the centre of `target`. The returned function lifts it. */
export async function startDrag(target: Locator, {x = 0, y = 0}: Translation) {
  // A sheet is motionless below the viewport before its animation starts.
  await expect(target).toBeInViewport();
  // A trial action waits until `target` has stopped moving.
  await target.hover({trial: true});
  const box = (await target.boundingBox())!;
  const page = target.page();
  const session = await page.context().newCDPSession(page);

  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex += 1) {
    const fraction = stepIndex / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 + x * fraction,
          y: box.y + box.height / 2 + y * fraction,
        },
      ],
    });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  };
}

export async function swipeElement(target: Locator, translation: Translation) {
  const endDrag = await startDrag(target, translation);
  await endDrag();
}
