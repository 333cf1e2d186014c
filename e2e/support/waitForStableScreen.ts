import type {Page} from '@playwright/test';

const IDLE_FRAME_COUNT = 15;
/** Limits the wait on a screen with an endless animation, such as a skeleton. */
const MAX_FRAME_COUNT = 120;

export async function waitForStableScreen(page: Page): Promise<void> {
  await waitForIdleDom(page);
  await loadFontsAndImages(page);
  await waitForCssAnimations(page);
}

/** Reanimated animates inline styles, which `document.getAnimations` does not report. */
async function waitForIdleDom(page: Page): Promise<void> {
  await page.evaluate(
    async ({idleFrameCount, maxFrameCount}) => {
      let frameIndex = 0;
      let lastMutationIndex = 0;
      const observer = new MutationObserver(() => {
        lastMutationIndex = frameIndex;
      });
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      while (
        frameIndex - lastMutationIndex < idleFrameCount &&
        frameIndex < maxFrameCount
      ) {
        await new Promise(requestAnimationFrame);
        frameIndex += 1;
      }
      observer.disconnect();
    },
    {idleFrameCount: IDLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT},
  );
}

async function loadFontsAndImages(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const images = Array.from(document.images);
    // A lazy image outside the viewport would never decode.
    for (const image of images) image.loading = 'eager';
    await Promise.allSettled(images.map(image => image.decode()));
    await document.fonts.ready;
  });
}

async function waitForCssAnimations(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .filter(({effect}) => effect?.getTiming().iterations !== Infinity)
      .every(({playState}) => playState !== 'running'),
  );
}
