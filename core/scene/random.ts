/** Returns the next pseudorandom number, from `min` (inclusive) to `max` (exclusive). */
export type Random = (min: number, max: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator. Its products stay below 2^53, so every JavaScript engine gives the same sequence. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (let index = 0; index < seed.length; index += 1) {
    state = (((state + seed.charCodeAt(index)) * MULTIPLIER) % (MODULUS - 1)) + 1;
  }
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

export function pickOption<T>(options: readonly T[], random: Random): T {
  return options[Math.floor(random(0, options.length))];
}
