import fc from 'fast-check';
import UPNG from 'upng-js';
import { paintCapture, scribble } from '../../tests/support/safety';
import { IMAGE_HEIGHT, IMAGE_WIDTH, isSignedImage, shrinkCapture } from './image';
import { compactStrokes, fitPad, isPadEmpty, isStoredStrokes, toPadPoint } from './strokes';

const dot = (x, y) => [
  [x, y, 0],
  [x + 1, y + 1, 20],
];
const decode = (base64) => UPNG.decode(Uint8Array.from(Buffer.from(base64, 'base64')).buffer);

describe('the pad', () => {
  test.each([
    ['nothing', []],
    ['one tap', [[[300, 150, 0]]]],
    ['a dot', [dot(300, 150)]],
    ['dots all over it', Array.from({ length: 100 }, (_, index) => dot(index * 5, 100 + index))],
    [
      'a wiggle on the spot',
      [Array.from({ length: 200 }, (_, index) => [300 + (index % 2) * 6, 150, index])],
    ],
  ])('is empty after %s', (_, strokes) => {
    expect(isPadEmpty(strokes)).toBe(true);
  });

  test('takes a signature, or a cross from someone who does not write', () => {
    const cross = [
      [
        [280, 130, 0],
        [320, 170, 90],
      ],
      [
        [320, 130, 300],
        [280, 170, 390],
      ],
    ];
    expect([isPadEmpty([scribble(1)]), isPadEmpty(cross)]).toEqual([false, false]);
  });

  test('gives the same point for the same spot however the tablet is turned', () => {
    const [landscape, portrait] = [fitPad(900, 450), fitPad(300, 800)];
    expect(toPadPoint(landscape, 450, 225, 0)).toEqual(toPadPoint(portrait, 150, 75, 0));
  });

  test('stores any amount of drawing within its limits, with the ends of each stroke', () => {
    const point = fc.tuple(
      fc.integer({ min: -50, max: 700 }),
      fc.integer({ min: -50, max: 400 }),
      fc.nat(60_000),
    );
    const drawing = fc.array(fc.array(point, { minLength: 1, maxLength: 60, size: 'max' }), {
      maxLength: 120,
      size: 'max',
    });
    const property = fc.property(drawing, (touches) => {
      const strokes = touches.map((stroke) => stroke.map((touch) => toPadPoint(1, ...touch)));
      const stored = compactStrokes(strokes);
      expect(isStoredStrokes(stored)).toBe(true);
      expect(stored.map((stroke) => [stroke[0], stroke.at(-1)])).toEqual(
        strokes.map((stroke) => [stroke[0], stroke.at(-1)]),
      );
    });
    fc.assert(property, { seed: 8, numRuns: 30 });
  });
});

describe('a capture', () => {
  test('becomes the same small picture at any pixel density', () => {
    const [plain, sharp] = [1, 2].map((density) => shrinkCapture(paintCapture([scribble(3)], { density })));
    for (const image of [plain, sharp]) {
      expect(decode(image)).toMatchObject({ width: IMAGE_WIDTH, height: IMAGE_HEIGHT });
      expect(image.length).toBeLessThan(6000);
    }
  });

  test.each([
    ['white', [], {}],
    ['black', [], { paper: 0 }],
    ['clear', [], { paper: 0, alpha: 0 }],
    [
      'only its caption',
      [
        [
          [100, 310, 0],
          [200, 310, 0],
          [300, 310, 0],
        ],
      ],
      {},
    ],
  ])('that is %s is blank', (_, strokes, look) => {
    expect(shrinkCapture(paintCapture(strokes, look))).toBeNull();
  });

  test('is the only kind of image that is accepted', () => {
    const image = shrinkCapture(paintCapture([scribble(3)]));
    const others = [
      '',
      'not base64',
      image.slice(0, 400),
      `${image}" onerror="x`,
      paintCapture([scribble(3)], { density: 2 }),
    ];
    expect([image, ...others].map(isSignedImage)).toEqual([true, false, false, false, false, false]);
  });
});
