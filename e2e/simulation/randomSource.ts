import {createRandom} from '../../dev/samples/drawing/svg';

export type RandomSource = ReturnType<typeof createRandomSource>;

/** Returns a repeatable stream of random choices for each distinct `seed`. */
export const createRandomSource = (seed: number) => {
  const random = createRandom(seed);
  const getFraction = (): number => random(0, 1);
  const getInteger = (limit: number): number =>
    Math.floor(getFraction() * limit);
  const pickItem = <TItem>(items: TItem[]): TItem =>
    items[getInteger(items.length)];
  const pickWeighted = <TItem>(entries: [TItem, number][]): TItem =>
    pickItem(
      entries.flatMap(([item, weight]) => Array<TItem>(weight).fill(item)),
    );
  return {getFraction, getInteger, pickItem, pickWeighted};
};
