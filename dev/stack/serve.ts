import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOST } from '../addresses';

/** Serves on loopback, on any free port unless given one. */
export async function serve(listener: RequestListener, port = 0) {
  const server = createServer(listener).listen(port, HOST);
  await once(server, 'listening');
  return {
    origin: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close() {
      server.close().closeAllConnections();
    },
  };
}
