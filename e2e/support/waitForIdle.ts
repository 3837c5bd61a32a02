import type { Page } from '@playwright/test';

/** A press, its action and a screen's content each start in a frame of their own. */
const QUIET_FRAME_COUNT = 4;

/** Waits until the app has rendered all that the last input caused, replies from the network aside. */
export function waitForIdle(page: Page): Promise<void> {
  return page.evaluate(async quietFrameCount => {
    let remainingFrameCount = quietFrameCount;
    const observer = new MutationObserver(() => (remainingFrameCount = quietFrameCount));
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    for (; remainingFrameCount > 0; remainingFrameCount -= 1) {
      await new Promise(resolve => requestAnimationFrame(resolve));
      // Not `requestIdleCallback`, which Chromium can withhold until the page draws again.
      await scheduler.postTask(() => undefined, { priority: 'background' });
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}
