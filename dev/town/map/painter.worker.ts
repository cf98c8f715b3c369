import { writeLabels } from './labels';
import { layStreets } from './layout';
import { LABEL_FONT, paintLabels } from './paintLabels';
import { paintScenery } from './paintScenery';
import { buildScenery } from './scenery';
import { MARGIN_PX, vistaOf, type TownView } from './vista';

export interface Order {
  view: TownView;
  pixelRatio: number;
  fontUrl: string;
}

/** A worker does not share the page's fonts. */
declare const fonts: Set<FontFace>;

const streets = layStreets();
const scenery = buildScenery(streets);
const labels = writeLabels(streets);

function paint({ view, pixelRatio }: Order): ImageBitmap {
  const side = 2 * Math.ceil((view.radiusPx + MARGIN_PX) * pixelRatio);
  const canvas = new OffscreenCanvas(side, side);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw on a canvas');
  pen.translate(side / 2, side / 2);
  pen.scale(pixelRatio, pixelRatio);
  paintScenery(pen, scenery, vistaOf(view), view.palette);
  paintLabels(pen, labels, vistaOf(view), view.palette);
  return canvas.transferToImageBitmap();
}

self.onmessage = async ({ data: order, ports: [reply] }: MessageEvent<Order>) => {
  if (fonts.size === 0) fonts.add(await new FontFace(LABEL_FONT, `url("${order.fontUrl}")`).load());
  const painting = paint(order);
  reply?.postMessage(painting, [painting]);
};
