import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { IMAGE_HEIGHT, IMAGE_WIDTH, shrinkCapture } from '@domain/safety/image';
import type { Stroke } from '@domain/safety/strokes';

/** A view, and what it shows. */
export interface Film {
  view: RefObject<View | null>;
  strokes: readonly Stroke[];
  caption: string;
}

/** The film as a small PNG in base64, or null when the capture came out blank. */
export async function captureSignature({ view }: Film): Promise<string | null> {
  const size = { width: IMAGE_WIDTH, height: IMAGE_HEIGHT };
  return shrinkCapture(await captureRef(view, { format: 'png', result: 'base64', ...size }));
}
