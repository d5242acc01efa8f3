import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

function getUpstreamAddress(url: URL) {
  const host = url.searchParams.get('host') ?? url.hostname;
  const port = Number(url.port || (process.env.PGPORT ?? 5432));
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Starts a TCP proxy on loopback in front of `databaseUrl`, so that a test can cut it off. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const upstreamAddress = getUpstreamAddress(url);
  const clientSockets = new Set<Socket>();
  let disconnectPattern: RegExp | undefined;

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    const upstreamSocket = connect(upstreamAddress);
    function closeSockets() {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      upstreamSocket.destroy();
    }
    clientSockets.add(clientSocket);
    clientSocket.on('error', closeSockets).on('close', closeSockets);
    upstreamSocket.on('error', closeSockets).on('close', closeSockets);
    clientSocket.on('data', (bytes) => {
      if (disconnectPattern?.test(bytes.toString())) closeSockets();
    });
    clientSocket.pipe(upstreamSocket).pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(port));

  return {
    url: url.href,
    /** Drops every connection and refuses new ones. */
    stop() {
      proxy.close();
      clientSockets.forEach((socket) => socket.destroy());
    },
    /** Drops each connection when it sends a statement that matches `pattern`. */
    disconnectOnStatement(pattern: RegExp) {
      disconnectPattern = pattern;
    },
    async restore() {
      disconnectPattern = undefined;
      if (!proxy.listening) await once(proxy.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
