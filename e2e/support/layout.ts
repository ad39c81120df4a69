import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 5;

/** Waits until the document stops changing: lists measure their rows over several frames. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (idleFrameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}
