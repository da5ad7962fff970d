import type { Page, Route } from '@playwright/test';

import { API_URL } from './environment';

type RestoreRequests = () => Promise<void>;

async function interceptRequests(
  page: Page,
  pathPrefix: string,
  handleRoute: (route: Route) => unknown,
): Promise<RestoreRequests> {
  const matchesUrl = (url: URL) => url.href.startsWith(`${API_URL}${pathPrefix}`);
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

/** Fails API requests under `pathPrefix` with a network error, until the result is called. */
export function failRequests(page: Page, pathPrefix = '/'): Promise<RestoreRequests> {
  return interceptRequests(page, pathPrefix, (route) => route.abort('internetdisconnected'));
}

/** Leaves API requests under `pathPrefix` unanswered, until the result is called. */
export function stallRequests(page: Page, pathPrefix = '/'): Promise<RestoreRequests> {
  return interceptRequests(page, pathPrefix, () => undefined);
}

/** Answers requests for exactly `path` with a prepared response. */
export async function stubResponse(page: Page, path: string, json: unknown, status = 200) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${API_URL}${path}`, (route) => route.fulfill({ status, json, headers }));
}

/** Passes the API's responses under `pathPrefix` through `modifyBody`, which changes them in place. */
export function modifyResponses<Body>(
  page: Page,
  pathPrefix: string,
  modifyBody: (body: Body) => void,
): Promise<RestoreRequests> {
  return interceptRequests(page, pathPrefix, async (route) => {
    const response = await route.fetch();
    const json: Body = await response.json();
    modifyBody(json);
    await route.fulfill({ response, json });
  });
}
