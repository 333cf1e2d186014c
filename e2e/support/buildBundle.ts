import {request} from '@playwright/test';

import {PREVIEW_URL} from './baseConfig';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Matches `<script src="/index.tsx.bundle?platform=web"`. */
const SCRIPT_URL_PATTERN = /<script src="([^"]+)"/;

/** Metro builds on the first request. Making it here keeps that time out of the tests. */
export default async function buildBundle(): Promise<void> {
  const client = await request.newContext({
    baseURL: PREVIEW_URL,
    timeout: COLD_BUNDLE_TIMEOUT_MS,
  });
  const pageResponse = await client.get('/');
  const bundleUrl = SCRIPT_URL_PATTERN.exec(await pageResponse.text())?.[1];
  if (!bundleUrl) throw new Error(`The page at ${PREVIEW_URL} has no script`);

  const bundleResponse = await client.get(bundleUrl);
  if (!bundleResponse.ok()) {
    throw new Error(`Bundling failed: ${await bundleResponse.text()}`);
  }
  await client.dispose();
}
