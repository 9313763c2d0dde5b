import pLimit from 'p-limit';

/**
 * Returns a Playwright route handler that requests each getMedia URL once in a run, and one at a
 * time: the Functions emulator starts a Node process for every concurrent request.
 */
export function createMediaHandler() {
  const responsesByUrl = new Map();
  const runSerially = pLimit(1);

  async function downloadMedia(url) {
    const response = await fetch(url);
    return {
      status: response.status,
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    };
  }

  return async function handleMediaRoute(route) {
    const url = route.request().url();
    if (!responsesByUrl.has(url)) responsesByUrl.set(url, runSerially(downloadMedia, url));
    await responsesByUrl.get(url).then(
      (response) => route.fulfill(response),
      () => route.abort(),
    );
  };
}
