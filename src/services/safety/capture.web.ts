import { CAPTION_FONT_SIZE, IMAGE_HEIGHT, IMAGE_WIDTH, shrinkPixels } from '@domain/safety/image';
import { PAD_HEIGHT, PEN_WIDTH, traceStrokes } from '@domain/safety/strokes';
import type { Film } from './capture';

/** In a browser view-shot copies the whole page for each capture, so the same picture is drawn directly. */
export async function captureSignature({ strokes, caption }: Film): Promise<string | null> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: IMAGE_WIDTH,
    height: IMAGE_HEIGHT,
  });
  const paper = canvas.getContext('2d', { willReadFrequently: true });
  if (!paper) return null;
  paper.lineWidth = PEN_WIDTH;
  paper.lineCap = paper.lineJoin = 'round';
  paper.stroke(new Path2D(traceStrokes(strokes)));
  paper.font = `${CAPTION_FONT_SIZE}px sans-serif`;
  paper.textAlign = 'center';
  paper.fillText(caption, IMAGE_WIDTH / 2, PAD_HEIGHT + CAPTION_FONT_SIZE);
  return shrinkPixels(paper.getImageData(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT));
}
