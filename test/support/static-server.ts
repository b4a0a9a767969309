import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface StaticServer {
  url: string;
  close(): void;
}

export const PREVIEW_DIRECTORY = 'dev/dist';

/** Serves `directory` on a free loopback port. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
