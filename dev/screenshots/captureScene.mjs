import { rm } from 'node:fs/promises';
import path from 'node:path';

import { PREVIEW_URL } from './previewServer.mjs';
import { createSceneHelpers } from './sceneHelpers.mjs';
import { waitForStablePage } from './stablePage.mjs';
import { LOOPBACK_HOST, PORTS, ROOT_DIRECTORY } from '../backend/settings.js';
import { openLoopbackPage } from '../chromium.js';
import { CONDITIONS_STORAGE_KEY } from '../preview/conditions.mjs';
import { PEOPLE } from '../seed/data/people.mjs';
import { createNewcomer } from '../seed/seed.mjs';

const THEMES = ['dark', 'light'];
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 693 };
const MEDIA_URL_GLOB = `http://${LOOPBACK_HOST}:${PORTS.functions}/**/getMedia*`;
const ACTION_TIMEOUT_MS = 30_000;
const PAGE_ERROR_MAX_LENGTH = 600;
const ERROR_BOUNDARY_MESSAGE = 'Your saves are still on this phone.';
const EMPTY_METADATA = {
  kind: null,
  title: null,
  imageUrl: null,
  lat: null,
  lng: null,
  address: null,
};

function getOutputPath(name) {
  return path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`);
}

function openScenePage(browser, { conditions = {} }) {
  const localStorage = [{ name: CONDITIONS_STORAGE_KEY, value: JSON.stringify(conditions) }];
  return openLoopbackPage(browser, {
    viewport: DEFAULT_VIEWPORT,
    deviceScaleFactor: 2,
    colorScheme: THEMES[0],
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
  });
}

function collectPageErrors(page) {
  const messages = new Set();
  page.on('pageerror', (error) =>
    messages.add(String(error.stack).slice(0, PAGE_ERROR_MAX_LENGTH)),
  );
  page.on('console', (message) => {
    // Airplane mode and refused calls fail requests on purpose.
    if (message.type() !== 'error' || message.text().startsWith('Failed to load resource')) return;
    messages.add(message.text().slice(0, PAGE_ERROR_MAX_LENGTH));
  });
  return messages;
}

async function resolvePerson({ login }) {
  if (!login) return null;
  if (login === 'newcomer') return createNewcomer();
  if (!PEOPLE[login]) throw new Error(`login "${login}" is not one of ${Object.keys(PEOPLE)}.`);
  return PEOPLE[login];
}

async function prepareScene(page, scene) {
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.exposeFunction('inspectLinkStandIn', async (url) => ({
    url,
    ...EMPTY_METADATA,
    ...(await scene.inspectLink?.(url)),
  }));

  const person = await resolvePerson(scene);
  const query = new URLSearchParams(person ? { userId: person.userId, email: person.email } : {});
  const helpers = createSceneHelpers(page);
  await page.goto(`${PREVIEW_URL}/?${query}`);
  await helpers.waitForSync();
  await scene.prepare?.({ page, person, ...helpers });
}

async function captureVariants(page, { name, hasNarrowVariant }) {
  const variants = [{ fileName: name, viewport: page.viewportSize() }];
  if (hasNarrowVariant) variants.push({ fileName: `${name}-320`, viewport: NARROW_VIEWPORT });

  for (const { fileName, viewport } of variants) {
    await page.setViewportSize(viewport);
    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStablePage(page);
      const outputPath = getOutputPath(`${fileName}-${colorScheme}`);
      await page.screenshot({ path: outputPath, animations: 'disabled' });
    }
  }
}

async function assertNoErrors(page, pageErrors) {
  if ((await page.getByText(ERROR_BOUNDARY_MESSAGE, { exact: true }).count()) > 0) {
    throw new Error('The page shows the ErrorBoundary fallback.');
  }
  if (pageErrors.size > 0) throw new Error(`The page logged ${pageErrors.size} error(s).`);
}

/** Captures `scene` in a browser context of its own. A failure is returned as `error`. */
export async function captureScene({ browser, handleMediaRoute }, scene) {
  const failurePath = getOutputPath(`${scene.name}-FAILED`);
  await rm(failurePath, { force: true });
  const page = await openScenePage(browser, scene);
  const pageErrors = collectPageErrors(page);
  try {
    await page.route(MEDIA_URL_GLOB, handleMediaRoute);
    await prepareScene(page, scene);
    await captureVariants(page, scene);
    await assertNoErrors(page, pageErrors);
    return { error: null, pageErrors };
  } catch (error) {
    await page.screenshot({ path: failurePath }).catch(({ message }) => pageErrors.add(message));
    return { error, pageErrors };
  } finally {
    await page.close();
  }
}
