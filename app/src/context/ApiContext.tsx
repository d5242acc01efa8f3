import { createContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { createApi, type Api } from '../api';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { readServerUrl, writeServerUrl } from '../services/serverAddress';
import { useDevice } from './DeviceContext';

interface ApiConnection {
  api: Api;
  changeServer(serverUrl: string): Promise<void>;
}

const ApiContext = createContext<ApiConnection | null>(null);

export function ApiProvider({ children }: PropsWithChildren): ReactElement | null {
  const device = useDevice();
  const [serverUrl, setServerUrl] = useState<string | null>(null);

  useEffect(() => {
    readServerUrl(device).then(setServerUrl, () => setServerUrl(device.defaultServerUrl));
  }, [device]);

  const connection = useMemo<ApiConnection | null>(() => {
    if (serverUrl === null) return null;
    return {
      api: createApi(serverUrl),
      async changeServer(nextServerUrl) {
        await writeServerUrl(device, nextServerUrl);
        setServerUrl(nextServerUrl);
      },
    };
  }, [device, serverUrl]);

  return connection && <ApiContext value={connection}>{children}</ApiContext>;
}

export function useApi(): Api {
  return useRequiredContext(ApiContext, 'ApiProvider').api;
}

/** Returns a function that stores a server's origin and connects to it. Call it while signed out. */
export function useChangeServer(): ApiConnection['changeServer'] {
  return useRequiredContext(ApiContext, 'ApiProvider').changeServer;
}
