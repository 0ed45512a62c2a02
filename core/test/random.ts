export interface Random {
  getUniform(min: number, max: number): number;
  getGaussian(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded linear congruential generator, so that every run sees the same drives. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  const getFraction = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  };
  return {
    getUniform: (min, max) => min + (max - min) * getFraction(),
    getGaussian: () =>
      Math.sqrt(-2 * Math.log(getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    pickItem: (items) => items[Math.floor(getFraction() * items.length)]!,
  };
}
