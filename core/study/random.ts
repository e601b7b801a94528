/* eslint-disable no-bitwise */

/** A number in [0, 1) that depends on the text alone: FNV-1a, then a final mix. */
export function fraction(seed: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < seed.length; at++) {
    hash = Math.imul(hash ^ seed.charCodeAt(at), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** The first `count` items of a shuffle. The same seed gives the same order. */
export function shuffled<Item>(
  items: readonly Item[],
  seed: string,
  count: number = items.length,
): Item[] {
  const left = [...items];
  const drawn: Item[] = [];
  while (drawn.length < count && left.length > 0) {
    const at = Math.floor(fraction(`${seed}/${drawn.length}`) * left.length);
    drawn.push(...left.splice(at, 1));
  }
  return drawn;
}

/** The indexes of a question's options, in the order of one showing. */
export function optionOrder(
  options: readonly string[],
  showing: string,
): number[] {
  return shuffled([...options.keys()], showing);
}
