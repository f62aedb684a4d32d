import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { IMAGE_HEIGHT, IMAGE_WIDTH, shrinkCapture } from '@domain/safety/image';

/** The view as a small PNG in base64. */
export async function captureSignature(film: RefObject<View | null>): Promise<string> {
  const size = { width: IMAGE_WIDTH, height: IMAGE_HEIGHT };
  const imagePng = shrinkCapture(await captureRef(film, { format: 'png', result: 'base64', ...size }));
  if (imagePng === null) throw new Error('The picture of the signature came out blank. Confirm it again.');
  return imagePng;
}
