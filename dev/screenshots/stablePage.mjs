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

  // Consecutive frames are counted, because a busy machine can spend idleDurationMs on one.
  let idleFrameCount = 0;
  while (idleFrameCount < 3 && performance.now() < deadline) {
    await new Promise(requestAnimationFrame);
    idleFrameCount = isIdle() ? idleFrameCount + 1 : 0;
  }
  observer.disconnect();
}

/** Resolves when fonts and visible images have loaded and the DOM has stopped changing. */
export function waitForStablePage(page) {
  return page.evaluate(waitForIdleDocument, {
    idleDurationMs: IDLE_DURATION_MS,
    timeoutMs: TIMEOUT_MS,
  });
}
