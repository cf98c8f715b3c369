import type { Order } from './painter.worker';
import type { TownView } from './vista';

export type Paint = (view: TownView) => Promise<ImageBitmap>;

/** Builds and paints the town in a worker, as a phone's own map keeps off the app's thread. */
export function startPainter(fontUrl: string): Paint {
  const worker = new Worker(new URL('./painter.worker', window.location.href));
  return (view) =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<ImageBitmap>) => {
        port1.close();
        resolve(data);
      };
      const order: Order = {
        view,
        pixelRatio: devicePixelRatio,
        fontUrl: new URL(fontUrl, location.href).href,
      };
      worker.postMessage(order, [port2]);
    });
}
