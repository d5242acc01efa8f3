import { lazy, useState, type ComponentType, type ReactElement } from 'react';

export interface LazyComponent<Props> {
  (props: Props): ReactElement;
  preload(): Promise<unknown>;
}

/**
 * `React.lazy` with a `preload` method. A preloaded component renders without suspending, which
 * avoids the 300 ms for which React keeps a fallback on screen.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  let loadedComponent: ComponentType<Props> | undefined;

  async function preload(): Promise<{ default: ComponentType<Props> }> {
    loadedComponent = await importComponent();
    return { default: loadedComponent };
  }

  const suspendingComponent = lazy(preload);

  function Lazy(props: Props): ReactElement {
    // Chosen once per mount, because a change of component type would reset its state.
    const [Component] = useState<ComponentType<Props>>(
      () => loadedComponent ?? suspendingComponent,
    );
    return <Component {...props} />;
  }

  return Object.assign(Lazy, { preload });
}
