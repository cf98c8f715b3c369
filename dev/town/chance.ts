/** A repeatable stream of numbers from 0 up to 1, so that everybody sees the same town. */
export function seededChance(seed: number): () => number {
  let count = 0;
  return () => {
    count += 1;
    const scrambled = Math.sin(seed * 91.7 + count * 12.9898) * 43_758.5453;
    return scrambled - Math.floor(scrambled);
  };
}
