const IDLE_DURATION_MS = 200;
// A spinner never stops changing, so the timeout is not a failure.
const TIMEOUT_MS = 10_000;

/** Runs in the page. */
async function waitForIdleDocument({ idleDurationMs, timeoutMs }) {
  const deadline = performance.now() + timeoutMs;
  let lastChangeTime = performance.now();
  const observer = new MutationObserver(() => {
    lastChangeTime = performance.now();
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });

  function isLoadingInViewport(image) {
    const { top, bottom } = image.getBoundingClientRect();
    return !image.complete && bottom > 0 && top < window.innerHeight;
  }

  function isIdle() {
    if (performance.now() - lastChangeTime < idleDurationMs) return false;
    return document.fonts.status === 'loaded' && ![...document.images].some(isLoadingInViewport);
  }

  // The timer covers an off-screen iframe, which gets no animation frames.
  function waitForNextFrame() {
    return new Promise((resolve) => {
      requestAnimationFrame(resolve);
      setTimeout(resolve, 1000);
    });
  }

  // Consecutive frames are counted, because a busy machine can spend idleDurationMs on one.
  let idleFrameCount = 0;
  while (idleFrameCount < 3 && performance.now() < deadline) {
    await waitForNextFrame();
    idleFrameCount = isIdle() ? idleFrameCount + 1 : 0;
  }
  observer.disconnect();
}

/** Resolves when, in every frame, fonts and visible images have loaded and the DOM is unchanged. */
export async function waitForStablePage(page) {
  const options = { idleDurationMs: IDLE_DURATION_MS, timeoutMs: TIMEOUT_MS };
  await page.evaluate(waitForIdleDocument, options);
  for (const iframe of await page.locator('iframe:visible').elementHandles()) {
    const frame = await iframe.contentFrame();
    await frame?.evaluate(waitForIdleDocument, options).catch((error) => {
      if (!frame.isDetached()) throw error;
    });
  }
}
