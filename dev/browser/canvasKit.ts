import type { CanvasKit, CanvasKitInitOptions } from 'canvaskit-wasm';

// Defined by canvaskit.js. Importing it instead would make Metro resolve `fs`.
declare const CanvasKitInit: (
  options?: CanvasKitInitOptions,
) => Promise<CanvasKit>;

const loadScript = (url: string): Promise<Event> =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Cannot load ${url}`));
    document.head.append(script);
  });

/** Sets `globalThis.CanvasKit`, which Skia reads once, when its module is evaluated. */
export const loadCanvasKit = async (): Promise<void> => {
  if ('CanvasKit' in globalThis) {
    return;
  }
  await loadScript('/vendor/canvaskit/canvaskit.js');
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
};
