import {clampOffset, getFocusedOffset} from './zoomGeometry';

test('content cannot be dragged past the edge of its frame', () => {
  expect(clampOffset(500, 300, 2)).toBe(150);
  expect(clampOffset(-500, 300, 2)).toBe(-150);
});

test('the content under the focal point stays there when the scale changes', () => {
  const [offset, scale, focalPoint] = [20, 2, 100];
  const contentPoint = (focalPoint - offset) / scale;

  const nextOffset = getFocusedOffset(offset, focalPoint, 1.5);

  expect(nextOffset + contentPoint * scale * 1.5).toBe(focalPoint);
});
