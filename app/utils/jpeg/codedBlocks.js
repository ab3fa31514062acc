// Steps over a scan's Huffman-coded blocks without working out their pixels (ITU-T T.81, F and G).

import { concatBytes } from "../bytes.js";

export const BLOCK_COEFFICIENTS = 64;
const LONGEST_CODE = 16;
const SIXTEEN_ZEROS = 15;

/** For any 16 bits, the length (high byte) and symbol of the code that they start with, or 0. */
export function codeLookup(table) {
  const lookup = new Uint16Array(1 << LONGEST_CODE);
  let symbolAt = 1 + LONGEST_CODE;
  let from = 0;
  for (let length = 1; length <= LONGEST_CODE; length += 1) {
    for (let left = table[length]; left > 0; left -= 1) {
      lookup.fill((length << 8) | table[symbolAt++], from, (from += 1 << (LONGEST_CODE - length)));
    }
  }
  return lookup;
}

/** A scan's coded data as one list of pieces per restart interval, without markers and stuffing. */
export function restartIntervals(data) {
  const intervals = [[]];
  let from = 0;
  for (let at = data.indexOf(0xff); at !== -1; at = data.indexOf(0xff, from)) {
    const next = data[at + 1];
    intervals.at(-1).push(data.subarray(from, next === 0 ? at + 1 : at));
    if (next > 0 && next < 0xff) intervals.push([]);
    from = next === 0xff ? at + 1 : at + 2;
  }
  intervals.at(-1).push(data.subarray(from));
  return intervals;
}

/**
 * Reads one restart interval. `isNonZero` has a byte for each coefficient of each block: a scan that
 * refines coefficients spends a bit on each that an earlier scan set.
 */
export function blockSkipper(pieces, { first, last, isRefinement }, isNonZero) {
  const data = concatBytes(pieces);
  let position = 0;
  let emptyBlocks = 0;

  function peek() {
    const at = position >>> 3;
    return (
      (((data[at] << 16) | (data[at + 1] << 8) | data[at + 2]) >> (8 - (position & 7))) & 0xffff
    );
  }

  function readSymbol(lookup) {
    const code = lookup[peek()];
    // Bits that are no code count as the end of the data.
    position += code >> 8 || 8 * data.length + 1;
    return code & 0xff;
  }

  function readEmptyBlocks(bitCount) {
    emptyBlocks = (1 << bitCount) + (peek() >> (LONGEST_CODE - bitCount));
    position += bitCount;
  }

  function skipFirstValues(lookup, block) {
    for (let k = Math.max(1, first); k <= last && emptyBlocks === 0; k += 1) {
      const symbol = readSymbol(lookup);
      const zeros = symbol >> 4;
      const bitCount = symbol & 0xf;
      if (bitCount === 0 && zeros !== SIXTEEN_ZEROS) readEmptyBlocks(zeros);
      k += zeros;
      position += bitCount;
      if (isNonZero && bitCount > 0) isNonZero[block + k] = 1;
    }
  }

  function skipRefinements(lookup, block) {
    for (let k = first; k <= last; k += 1) {
      const symbol = emptyBlocks === 0 ? readSymbol(lookup) : 0;
      const isNewValue = (symbol & 0xf) > 0;
      let zeros = symbol >> 4;
      if (isNewValue) position += 1;
      else if (emptyBlocks === 0 && zeros !== SIXTEEN_ZEROS) readEmptyBlocks(zeros);
      if (emptyBlocks > 0) zeros = BLOCK_COEFFICIENTS;
      for (; k <= last && (isNonZero[block + k] || zeros-- > 0); k += 1) {
        position += isNonZero[block + k];
      }
      if (isNewValue) isNonZero[block + k] = 1;
    }
  }

  return {
    skipBlock({ dc, ac }, index) {
      if (first === 0) {
        const bitCount = isRefinement ? 1 : readSymbol(dc);
        position += bitCount;
      }
      if (last === 0) return;
      (isRefinement ? skipRefinements : skipFirstValues)(ac, index * BLOCK_COEFFICIENTS);
      if (emptyBlocks > 0) emptyBlocks -= 1;
    },

    /** Zeros are valid codes too, and a download that stopped can leave the rest of its file so. */
    isWithinData() {
      const end = Math.ceil(position / 8);
      return end === data.length || (end < data.length && data[end - 1] !== 0);
    },

    isPastData: () => position > 8 * data.length,
  };
}
