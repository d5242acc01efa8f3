import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo, type Socket } from 'node:net';
import { SettingError, type Settings } from '../settings';

/** Allows a 50 MB upload at 30 kB/s. Node's default is five minutes. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
/** Above the 60 s of common reverse proxies, so that they never reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  /** Starts listening and returns the URL. */
  listen(settings: Settings): Promise<string>;
  /** Waits up to `SHUTDOWN_TIMEOUT_MS` for the active requests. */
  close(): Promise<void>;
}

export function createHttpServer(requestListener: RequestListener): HttpServer {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    requestListener,
  );
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleConnections(): void {
    server.closeIdleConnections();
    // Browsers open connections in advance, and Node counts one as active until its first response.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
  }

  return {
    async listen({ host, port }) {
      try {
        await once(server.listen(port, host), 'listening');
      } catch (error) {
        const { code } = error as NodeJS.ErrnoException;
        const settingName = code === 'EADDRINUSE' || code === 'EACCES' ? 'PORT' : 'HOST';
        throw new SettingError(settingName, `is unusable (${code} on ${host}:${port})`);
      }
      const address = server.address() as AddressInfo;
      return `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
    },
    async close() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      // `close` ends only the keep-alive connections that are idle when it is called.
      const interval = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(interval);
      clearTimeout(timeout);
    },
  };
}
