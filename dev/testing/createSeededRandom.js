import { createHash } from 'node:crypto';

/** Returns a repeatable stand-in for Math.random. Consecutive seeds give unrelated sequences. */
export function createSeededRandom(seed) {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash('md5').update(`${seed}:${callCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}
