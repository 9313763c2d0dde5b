const { chromium } = require('playwright-core');
const which = require('which');

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const REMOTE_URL_PATTERN = /^https?:\/\/(?!(127\.0\.0\.1|localhost)(:\d+)?\/)/;
const MISSING_CHROMIUM_MESSAGE = 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.';

const DISABLED_FEATURES = [
  // The browser's own toolbar costs a second of CPU for each context, even when headless.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These use the network. Playwright disables them too, but this list replaces its own.
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const LAUNCH_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-gpu',
  '--disable-background-networking',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** Returns the path of the Chromium executable, or undefined when there is none. */
function findChromium() {
  const programNames = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : PROGRAM_NAMES;
  return programNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
}

/** Launches a headless Chromium that resolves no host except loopback. */
async function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(MISSING_CHROMIUM_MESSAGE);
  return chromium.launch({ executablePath, args: LAUNCH_ARGUMENTS });
}

/** Opens a page with storage of its own, which aborts every request to a non-loopback host. */
async function openLoopbackPage(browser, contextOptions) {
  const page = await browser.newPage(contextOptions);
  await page.context().route(REMOTE_URL_PATTERN, (route) => route.abort());
  return page;
}

module.exports = { findChromium, launchChromium, MISSING_CHROMIUM_MESSAGE, openLoopbackPage };
