import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import UPNG from 'upng-js';
import { PAD_HEIGHT, PAD_WIDTH } from './strokes';

/** A strip under the ink names the signature and its text, so that a copied picture gives itself away. */
export const CAPTION_HEIGHT = 24;
export const CAPTION_FONT_SIZE = 15;
export const IMAGE_WIDTH = PAD_WIDTH;
export const IMAGE_HEIGHT = PAD_HEIGHT + CAPTION_HEIGHT;

export const EMPTY_PAD_MESSAGE = 'The pad is empty. Sign with a finger; a tap or a dot is not a signature.';

export const BLANK_CAPTURE_MESSAGE = 'The picture of the signature came out blank. Confirm it again.';

const MIN_INK_PIXELS = 100;
const INK_BELOW = 160;
const CHANNELS = 4;
const PNG_MAGIC_BYTES = 8;
const CHUNK_FRAME_BYTES = 12;
/** The encoder puts a clear colour first, then black and white in the order that it meets them. */
const STORED_PALETTES = ['0,0,0,255,255,255,0,0,0', '0,0,0,0,0,0,255,255,255'];
const STORED_DEPTH = 2;
const STORED_CHUNKS = 'IHDR sRGB PLTE tRNS IDAT IEND';

/** Four bytes a pixel: red, green, blue and alpha. */
interface Bitmap {
  width: number;
  height: number;
  data: ArrayLike<number>;
}

export function captionImage(signatureId: string, bodyHash: string): string {
  return `Signature ${signatureId.slice(0, 13)} for text ${bodyHash.slice(0, 16)}`;
}

export function hashImage(imagePng: string): string {
  return bytesToHex(sha256(toByteArray(imagePng)));
}

/**
 * Tablets capture in full colour at their own pixel density, at up to 100 kB. This redraws a capture at
 * one size in black and white, which takes about 3 kB. Null when the capture came out blank.
 */
export function shrinkCapture(capturePng: string): string | null {
  const image = UPNG.decode(toByteArray(capturePng).slice().buffer);
  return shrinkPixels({ ...image, data: new Uint8Array(UPNG.toRGBA8(image)[0] ?? []) });
}

export function shrinkPixels(capture: Bitmap): string | null {
  const pixels = redraw(capture);
  const imagePng = fromByteArray(new Uint8Array(UPNG.encode([pixels.buffer], IMAGE_WIDTH, IMAGE_HEIGHT, 0)));
  return isSignedImage(imagePng) ? imagePng : null;
}

/** True for a picture that `shrinkCapture` could have made. */
export function isSignedImage(imagePng: string): boolean {
  try {
    const png = toByteArray(imagePng);
    return fromByteArray(png) === imagePng && hasStoredLayout(png) && hasInk(UPNG.decode(png.slice().buffer));
  } catch {
    return false;
  }
}

function redraw(image: Bitmap): Uint8Array<ArrayBuffer> {
  const source = image.data;
  const pixels = new Uint8Array(IMAGE_WIDTH * IMAGE_HEIGHT * CHANNELS).fill(255);
  for (let y = 0; y < IMAGE_HEIGHT; y++) {
    const sourceRow = Math.floor(((y + 0.5) * image.height) / IMAGE_HEIGHT) * image.width;
    for (let x = 0; x < IMAGE_WIDTH; x++) {
      const from = (sourceRow + Math.floor(((x + 0.5) * image.width) / IMAGE_WIDTH)) * CHANNELS;
      const isInk = (source[from + 3] ?? 0) > 127 && (source[from + 1] ?? 255) < INK_BELOW;
      const to = (y * IMAGE_WIDTH + x) * CHANNELS;
      if (isInk) pixels.fill(0, to, to + 3);
    }
  }
  return pixels;
}

/** A failed capture is all one colour. The caption does not count. */
function hasInk({ data, depth, tabs }: UPNG.Image): boolean {
  if (depth !== STORED_DEPTH || !STORED_PALETTES.includes(String(tabs.PLTE))) return false;
  const counts = [0, 0, 0, 0];
  for (const byte of new Uint8Array(data).subarray(0, (PAD_WIDTH * PAD_HEIGHT * STORED_DEPTH) / 8)) {
    for (let shift = 0; shift < 8; shift += STORED_DEPTH) counts[(byte >> shift) & 3]!++;
  }
  return counts.slice(1, 3).every((count) => count >= MIN_INK_PIXELS);
}

/** The decoder trusts a file's size and text chunks, so only our own size and chunks may reach it. */
function hasStoredLayout(png: Uint8Array): boolean {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks: string[] = [];
  for (let at = PNG_MAGIC_BYTES; at < png.length; at += view.getUint32(at) + CHUNK_FRAME_BYTES) {
    chunks.push(String.fromCharCode(...png.subarray(at + 4, at + 8)));
  }
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  return chunks.join(' ') === STORED_CHUNKS && width === IMAGE_WIDTH && height === IMAGE_HEIGHT;
}
