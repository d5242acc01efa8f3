import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { createApi, type Api } from '../api';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useDevice } from './DeviceContext';

const ApiContext = createContext<Api | null>(null);

export function ApiProvider({ children }: PropsWithChildren): ReactElement {
  const { defaultServerUrl } = useDevice();
  const api = useMemo(() => createApi(defaultServerUrl), [defaultServerUrl]);
  return <ApiContext value={api}>{children}</ApiContext>;
}

export function useApi(): Api {
  return useRequiredContext(ApiContext, 'ApiProvider');
}
