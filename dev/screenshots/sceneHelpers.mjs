import { waitForStablePage } from './stablePage.mjs';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'];
const SYNC_TIMEOUT_MS = 60_000;

function locateControls(scope, options) {
  return CONTROL_ROLES.map((role) => scope.getByRole(role, options)).reduce((union, locator) =>
    union.or(locator),
  );
}

/** Runs in the page. */
function syncOnce(timeoutMs) {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`Sync did not finish within ${timeoutMs} ms.`)), timeoutMs);
    window.runtime.syncInBackground().then(resolve, reject);
  });
}

/** Returns the actions that a scene's `prepare` receives. Each resolves once the page is stable. */
export function createSceneHelpers(page) {
  async function findTopLayer() {
    const dialogs = page.getByRole('dialog').or(page.getByRole('alertdialog'));
    return (await dialogs.count()) > 0 ? dialogs.last() : page;
  }

  /** Taps the first control named `name` in the top layer, or else the first whose name contains it. */
  async function tapControl(name) {
    await locateControls(page, { name }).first().waitFor();
    const topLayer = await findTopLayer();
    const isExact = (await locateControls(topLayer, { name, exact: true }).count()) > 0;
    await locateControls(topLayer, { name, exact: isExact }).first().click();
  }

  const actions = {
    tapControl,
    fillField: (label, text) =>
      page.getByLabel(label).and(page.locator('input:visible, textarea:visible')).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async scrollDown(distancePoints) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.7);
      await page.mouse.wheel(0, distancePoints);
    },
    async chooseFiles(controlName, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapControl(controlName),
      ]);
      await chooser.setFiles(files);
    },
    setConditions: (conditions) =>
      page.evaluate((state) => window.simulator.conditions.setState(state), conditions),
    receiveShare: (share) =>
      page.evaluate((payload) => window.simulator.receiveShare(payload), share),
    openDeepLink: (url) => page.evaluate((link) => window.simulator.deepLinks.emit(link), url),
    async waitForSync() {
      await page.waitForFunction(() => Boolean(window.runtime));
      await page.evaluate(syncOnce, SYNC_TIMEOUT_MS);
      await page.waitForFunction(() => document.body.innerText.trim() !== '');
    },
  };

  return Object.fromEntries(
    Object.entries(actions).map(([actionName, runAction]) => [
      actionName,
      async (...actionArguments) => {
        await runAction(...actionArguments);
        await waitForStablePage(page);
      },
    ]),
  );
}
