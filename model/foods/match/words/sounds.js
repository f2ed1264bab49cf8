// How a word sounds, roughly, so that spelling by ear ("kinoa", "youghurt") still finds it.
import { hashOf } from '../index/packing.js';

// Spellings that sound alike in at least one of the four languages. Longer ones come first.
const SOUNDS = [
  ['sch', 'x'],
  ['sh', 'x'],
  ['ch', 'x'],
  ['ph', 'f'],
  ['qu', 'k'],
  ['ij', 'ei'],
  ['ou', 'u'],
  ['oo', 'u'],
  ['ee', 'i'],
  ['ie', 'i'],
  ['ce', 'se'],
  ['ci', 'si'],
  ['c', 'k'],
  ['q', 'k'],
  ['x', 'ks'],
  ['z', 's'],
  ['y', 'i'],
  ['h', ''],
];
const SOUND_OF = new Map(SOUNDS);
const SPELLINGS = new RegExp([...SOUND_OF.keys()].join('|'), 'g');
const REPEATS = /(.)\1+/g;
const LATER_VOWELS = /\B[aeiou]+/g;

export const soundOf = (word) => word.replace(SPELLINGS, (letters) => SOUND_OF.get(letters)).replace(REPEATS, '$1');

/** A sound's first letter and consonants: what is left when vowels are guessed or dropped. */
export const skeletonOf = (sound) => sound.replace(LATER_VOWELS, '').replace(REPEATS, '$1');

/** A small number that words with one skeleton share. The index stores it for each word. */
export const soundCode = (sound) => hashOf(skeletonOf(sound));
