import type { Preview } from './openPreview';

const STABLE_FRAME_COUNT = 5;

/** Waits until images are decoded, finite CSS animations have ended and the DOM has stopped changing. */
export async function waitForStableScreen({ phone }: Preview): Promise<void> {
  await phone.frame.locator('body').evaluate(async (body, requiredCount) => {
    let stableCount = 0;
    const observer = new MutationObserver(() => (stableCount = 0));
    observer.observe(body, {
      attributes: true,
      childList: true,
      subtree: true,
    });

    while (stableCount < requiredCount) {
      await Promise.allSettled([
        ...[...document.images].map(image => image.decode()),
        ...document
          .getAnimations()
          .filter(({ effect }) => effect?.getTiming().iterations !== Infinity)
          .map(animation => animation.finished),
      ]);
      await new Promise(requestAnimationFrame);
      stableCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
