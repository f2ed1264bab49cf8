// The index keeps each whole number as one character. A JavaScript engine loads a long string without work, where
// arrays of numbers would have to be parsed and allocated at every start.

const SEPARATOR = ' ';
const FIRST_CODE = 33;
const FIRST_SURROGATE = 0xd800;
const SURROGATES = 0x800;
const MOST_NUMBER = 0xfff0 - SURROGATES - FIRST_CODE;
const HASHES = 50021;
const LISTS_PER_BLOCK = 32;

export const packNumbers = (numbers) =>
  numbers
    .map((number) => {
      if (!(number >= 0 && number <= MOST_NUMBER)) {
        throw new RangeError(`The search index cannot hold the number ${number}`);
      }
      const code = number + FIRST_CODE;
      return String.fromCharCode(code < FIRST_SURROGATE ? code : code + SURROGATES);
    })
    .join('');

export const numberAt = (packed, place) => {
  const code = packed.charCodeAt(place);
  return code - (code < FIRST_SURROGATE ? FIRST_CODE : FIRST_CODE + SURROGATES);
};

/** A number that fits in one character, and that few texts share. */
export const hashOf = (text) => [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % HASHES, 0);

/** Every place that holds this number. */
export const placesOf = (packed, number) => {
  const character = packNumbers([number]);
  const places = [];
  for (let place = packed.indexOf(character); place >= 0; place = packed.indexOf(character, place + 1))
    places.push(place);
  return places;
};

const unpackNumbers = (packed) => {
  const numbers = [];
  for (let place = 0; place < packed.length; place++) numbers.push(numberAt(packed, place));
  return numbers;
};

export const packLists = (lists) => {
  const blocks = [];
  for (let start = 0; start < lists.length; start += LISTS_PER_BLOCK) {
    const block = lists.slice(start, start + LISTS_PER_BLOCK);
    blocks.push(block.map(packNumbers).join(SEPARATOR));
  }
  return blocks;
};

/** A function from a list's place to `shape(its numbers, its place)`. A list is unpacked on first use and kept. */
export const openLists = (blocks, shape = (numbers) => numbers) => {
  const opened = blocks.map(() => null);
  return (place) => {
    const inBlock = place % LISTS_PER_BLOCK;
    const blockPlace = (place - inBlock) / LISTS_PER_BLOCK;
    const block = (opened[blockPlace] ??= blocks[blockPlace].split(SEPARATOR));
    if (typeof block[inBlock] === 'string') block[inBlock] = shape(unpackNumbers(block[inBlock]), place);
    return block[inBlock];
  };
};
