/** A set of the integers below a fixed size, at one bit each. */
export interface BitSet {
  add(index: number): void;
  has(index: number): boolean;
}

export function createBitSet(size: number): BitSet {
  const bytes = new Uint8Array(Math.ceil(size / 8));
  const getByte = (index: number) => bytes[index >> 3] ?? 0;
  const getMask = (index: number) => 1 << (index & 7);
  return {
    add(index) {
      bytes[index >> 3] = getByte(index) | getMask(index);
    },
    has: index => (getByte(index) & getMask(index)) !== 0,
  };
}
