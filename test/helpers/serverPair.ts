import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from '@drawerful/server/src/dependencies';
import { startServer, type ServerOptions } from '@drawerful/server/src/server';

/** Starts a reverse proxy on loopback that sends each request to the next of `upstreamUrls`. */
export async function startLoadBalancer(upstreamUrls: string[]) {
  let requestCount = 0;
  const proxy = createServer((request, response) => {
    const upstreamUrl = upstreamUrls[requestCount % upstreamUrls.length] as string;
    requestCount += 1;
    const { method, url: path, headers } = request;
    const upstreamRequest = sendRequest(upstreamUrl, { method, path, headers });
    upstreamRequest.on('response', (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode as number, upstreamResponse.headers);
      upstreamResponse.on('error', () => response.destroy()).pipe(response);
    });
    upstreamRequest.on('error', () => response.destroy());
    response.on('close', () => {
      if (!response.writableFinished) upstreamRequest.destroy();
    });
    request.pipe(upstreamRequest);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close: () => proxy.close().closeAllConnections(),
  };
}

/** Starts two servers, each with its own connections, caches and workers, behind one address. */
export async function startServerPair(
  firstDependencies: Dependencies,
  secondDependencies: Dependencies,
  options: ServerOptions,
) {
  const servers = await Promise.all([
    startServer(firstDependencies, options),
    // The mailer has no state. Sharing it lets a test's spy apply to both servers.
    startServer({ ...secondDependencies, mailer: firstDependencies.mailer }, options),
  ]);
  const loadBalancer = await startLoadBalancer(servers.map((server) => server.url));
  return {
    url: loadBalancer.url,
    async close() {
      await Promise.all(servers.map((server) => server.close()));
      loadBalancer.close();
    },
  };
}
