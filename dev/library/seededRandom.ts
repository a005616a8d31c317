export interface Random {
  /** In [0, 1). */
  getFraction(): number;
  /** In [min, max]. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A Lehmer generator, so that one `seed` always gives the same library. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 2_654_435_761) % modulus;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  return { getFraction, getInteger, pickItem };
}
