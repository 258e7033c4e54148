/** Each pixel's red is its x and its green is its y, so neither side may exceed 256. */
export const createCoordinateImage = (width: number, height: number) => ({
  width,
  height,
  data: Uint8Array.from(
    Array.from({length: width * height}, (_, index) => [
      index % width,
      Math.floor(index / width),
      0,
    ]).flat(),
  ),
});
