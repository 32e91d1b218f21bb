import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves a single-page app on a free loopback port until the process exits. Returns its URL. */
export async function serveDirectory(directory: string) {
  const server = createServer(sirv(directory, { single: true }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
