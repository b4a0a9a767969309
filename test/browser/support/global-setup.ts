import { PREVIEW_DIRECTORY, startStaticServer } from '../../support/static-server';

/** Returns the teardown function. */
export default async function startPreviewServer() {
  const server = await startStaticServer(PREVIEW_DIRECTORY);
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
