import { useEffect, useState, type ComponentType } from 'react';

let sharedScript: Promise<unknown> | undefined;

/** Loads the code that the on-demand chunks share. The build names it in the page. */
function loadSharedScript(): Promise<unknown> | undefined {
  const src = document.querySelector<HTMLMetaElement>('meta[name=shared-script]')?.content;
  if (!src) return undefined;
  return (sharedScript ??= new Promise((onload, reject) => {
    function onerror(): void {
      sharedScript = undefined;
      reject(new Error(`${src} did not download`));
    }
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  }));
}

/**
 * A component that a browser downloads when it is needed, with `Waiting` in its place until then.
 * React's `lazy` would hold that stand-in for 300 ms, however soon the download ends.
 * A failed download goes to the error boundary, unless the component is optional.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Waiting: ComponentType<Props>,
  { isOptional = false } = {},
) {
  let loaded: ComponentType<Props> | undefined;
  async function download() {
    await loadSharedScript();
    return (loaded ??= await load());
  }

  function Component(props: Props) {
    const [{ Shown, error }, setState] = useState<{ Shown: ComponentType<Props>; error?: unknown }>({
      Shown: loaded ?? Waiting,
    });
    useEffect(() => {
      download().then(
        (Loaded) => setState((state) => (state.Shown === Loaded ? state : { Shown: Loaded })),
        (failure: unknown) => setState({ Shown: Waiting, error: failure }),
      );
    }, []);
    if (error && !isOptional) throw error;
    return <Shown {...props} />;
  }

  // A failure is left to the component, which tries again.
  return { Component, prefetch: () => void download().catch(() => {}) };
}
