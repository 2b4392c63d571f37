import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo, Server, Socket } from 'node:net';

import express, { type RequestHandler } from 'express';

import { LOOPBACK } from '../addresses';

/** Parses bodies as Cloud Functions does, keeping the bytes in `rawBody`. */
export function parseBodies(): RequestHandler[] {
  const options = {
    limit: '32mb',
    verify: (request: IncomingMessage, _response: unknown, rawBody: Buffer) => {
      Object.assign(request, { rawBody });
    },
  };
  return [
    express.json(options),
    express.text(options),
    express.urlencoded({ ...options, extended: true }),
    express.raw({ ...options, type: '*/*' }),
  ];
}

/** Listens on `port`, or on any free one. Closing also hangs up on whoever is still connected. */
export async function listen(server: Server, port = 0, host: string = LOOPBACK) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.setNoDelay());
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen({ port, host, backlog: 2048 }), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    sockets,
    async close() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
