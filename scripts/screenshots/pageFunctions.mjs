// Puppeteer serialises each of these functions and runs it in the page, so they share no scope.

/** Resolves once the app's DOM has been unchanged for several frames. */
export async function waitUntilIdle() {
  const requiredIdleFrameCount = 6;
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => {
    idleFrameCount = 0;
  });
  observer.observe(document.querySelector('.phone'), {
    subtree: true,
    childList: true,
    attributes: true,
  });
  const deadlineMs = performance.now() + 3000;
  while (idleFrameCount < requiredIdleFrameCount && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
    idleFrameCount += 1;
  }
  observer.disconnect();
}

/** Returns the visible texts that are truncated or reach past an ancestor that clips them. */
export function findOverflowingTexts() {
  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const bounds = parent.getBoundingClientRect();
      const isClipping = getComputedStyle(parent).overflowX !== 'visible';
      if (isClipping && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
    }
    return false;
  }

  function isTruncated(element) {
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    return hasEllipsis && element.scrollWidth > element.clientWidth;
  }

  return [...document.querySelectorAll('.phone [dir=auto]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => isClipped(element) || isTruncated(element))
    .map((element) => element.textContent);
}

/** Returns how much taller the viewport must be for the visible screen not to scroll. */
export function measureHiddenHeight() {
  const hiddenHeights = [...document.querySelectorAll('.phone div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Imitates the system text size, which a browser lacks, on the texts that follow it on a phone. */
export function scaleText(scale) {
  const fixedFromSize = 28;
  const texts = [...document.querySelectorAll('.phone :is([dir=auto], span):not([data-scaled])')]
    .filter((element) => !element.closest('[role=tablist]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of texts) {
    if (fontSize >= fixedFromSize) continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}
