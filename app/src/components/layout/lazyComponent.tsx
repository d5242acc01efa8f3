import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { LoadingState, Screen } from '../common';

export interface LazyComponent<Props> {
  (props: Props): ReactElement | null;
  preload(): Promise<unknown>;
}

/**
 * Imports a component on its first render or on `preload`. Unlike `React.lazy` it never suspends,
 * because React keeps a Suspense fallback on screen for 300 ms however soon the import resolves.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  { showsSpinner = true }: { showsSpinner?: boolean } = {},
): LazyComponent<Props> {
  let loadedComponent: ComponentType<Props> | undefined;

  async function preload(): Promise<ComponentType<Props>> {
    loadedComponent ??= await importComponent();
    return loadedComponent;
  }

  function Lazy(props: Props): ReactElement | null {
    const [Component, setComponent] = useState(() => loadedComponent);
    const [importError, setImportError] = useState<Error>();

    useEffect(() => {
      if (!Component) preload().then((component) => setComponent(() => component), setImportError);
    }, [Component]);

    if (importError) throw importError;
    if (Component) return <Component {...props} />;
    if (!showsSpinner) return null;
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  return Object.assign(Lazy, { preload });
}
