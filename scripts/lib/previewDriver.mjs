const CONTROL_SELECTOR = '[role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]';
const HOLD_DURATION_MS = 2500;

// Runs in the page. Prefers an exact accessible name to one that only contains `name`.
function findVisibleElement(selector, name) {
  const getName = (element) =>
    (element.getAttribute('aria-label') ?? element.textContent).replace(/\s/g, ' ');
  const elements = [...document.querySelectorAll(`.phone :is(${selector})`)].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  return (
    elements.find((element) => getName(element) === name) ??
    elements.find((element) => getName(element).includes(name))
  );
}

/** Operates the preview in a Puppeteer `page` as a user does, by accessible names. */
export function createPreviewDriver(page) {
  async function findElement(selector, name) {
    try {
      return await page.waitForFunction(findVisibleElement, {}, selector, name);
    } catch (cause) {
      throw new Error(`no visible element has the name "${name}"`, { cause });
    }
  }

  async function pressControl(name, clickOptions) {
    await page.waitForSelector('[data-testid=touchBlocker]', { hidden: true });
    const control = await findElement(CONTROL_SELECTOR, name);
    await control.scrollIntoView();
    await control.click(clickOptions);
  }

  return {
    page,
    pressControl,
    holdControl: (name) => pressControl(name, { delay: HOLD_DURATION_MS }),
    waitForText: (text) => findElement('[dir=auto]', text),
    async enterText(label, text) {
      const input = await findElement('input', label);
      // An input selects its text in a timeout after focus, which would swallow the first key.
      await input.focus();
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
      await input.asLocator().fill(text);
    },
    /** Calls window.previewControls[functionName](...parameters). */
    callControl: (functionName, ...parameters) =>
      page.evaluate(
        (name, values) => window.previewControls[name](...values),
        functionName,
        parameters,
      ),
  };
}
