import fc from 'fast-check';
import { getCenterCrop, moveCrop, roundCrop, zoomCrop } from '@/utils/media/crop';

const photo = { width: 2000, height: 1000 };
const centerCrop = getCenterCrop(photo, 4 / 5);

it('starts with the largest centered crop', () => {
  expect(centerCrop).toEqual({ originX: 600, originY: 0, width: 800, height: 1000 });
});

it('stops a move at the edges of the photo', () => {
  expect(moveCrop(centerCrop, photo, 5000, -50)).toMatchObject({ originX: 1200, originY: 0 });
});

it.each([
  [2, { originX: 800, originY: 250, width: 400, height: 500 }],
  [100, { originX: 900, originY: 375, width: 200, height: 250 }],
  [0.5, centerCrop],
])('zooms by a factor of %d around the center, within the limits', (factor, expectedCrop) => {
  expect(zoomCrop(centerCrop, photo, factor)).toEqual(expectedCrop);
});

it('keeps a 4:5 crop inside the photo after any gestures', () => {
  const side = fc.integer({ min: 100, max: 8000 });
  const delta = fc.integer({ min: -9000, max: 9000 });
  const gestureList = fc.array(fc.tuple(fc.double({ min: 0.1, max: 10, noNaN: true }), delta, delta));
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), gestureList, (size, gestures) => {
      const finalCrop = gestures.reduce(
        (crop, [factor, deltaX, deltaY]) => moveCrop(zoomCrop(crop, size, factor), size, deltaX, deltaY),
        getCenterCrop(size, 4 / 5),
      );
      const { originX, originY, width, height } = roundCrop(finalCrop, size);
      expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(size.width);
      expect(originY + height).toBeLessThanOrEqual(size.height);
      expect(Math.abs(width - height * 0.8)).toBeLessThan(1);
    }),
  );
});
