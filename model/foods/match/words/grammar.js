// What search knows of the four languages: linking words, plurals, diminutives and agreement. All on folded words.

const LINKING_WORDS = new Set(
  [
    'a and in of on with n',
    'en met op van uit het',
    'al con de del el la las los y para',
    'au aux avec d des du et l le les pour',
  ].flatMap((line) => line.split(' ')),
);

/** Words such as "of" and "de", which people leave out or add freely. "The" is none: it is French for tea. */
export const isLinkingWord = (word) => LINKING_WORDS.has(word);

const WITHOUT = new Set(['no', 'without', 'zonder', 'sin', 'sans']);

/** Whether the words around another deny it: "sin azúcar", "sugar-free". */
export const deniesNext = (word) => WITHOUT.has(word);
export const deniesPrevious = (word) => word === 'free';

const SHORTEST_BASE = 3;
const SHORT_NOUNS = ['ui', 'ei', 'te'];
const VOICELESS = { v: 'f', z: 's' };

// Dutch spelling changes before an ending: kipp(en) is kip, bon(en) is boon, druiv(en) is druif.
const dutchStems = (stem) => {
  const last = stem[stem.length - 1];
  if (last === stem[stem.length - 2]) return [stem.slice(0, -1)];
  const plain = stem.slice(0, -1) + (VOICELESS[last] ?? last);
  return [plain, plain.replace(/(^|[^aeiou])([aeou])([^aeiou])$/, '$1$2$2$3')];
};

const ending = (suffix, replacement = '', before = null) => ({
  suffix,
  bases: (stem) => (before && !before.test(stem) ? [] : [stem + replacement]),
});
const dutchEnding = (suffix) => ({ suffix, bases: dutchStems });
const S_PLURAL = ending('s', '', /[^s]$/);

const PLURALS = {
  en: [S_PLURAL, ending('es', '', /(s|x|ch|sh|o|i)$/), ending('ies', 'y'), ending('ves', 'f', /(l|ea|oa)$/)],
  nl: [S_PLURAL, dutchEnding('en')],
  es: [S_PLURAL, ending('es', '', /[aeiou][dljnrz]$/), ending('ces', 'z')],
  fr: [S_PLURAL, ending('x', '', /(au|ou|eu)$/), ending('aux', 'al')],
};

const SPANISH_ADJECTIVE = /(ad|id|frit|crud|sec|fresc|blanc|negr|roj|enter|rellen|magr|amarill|madur|ecologic)$/;
const FRENCH_ADJECTIVE = /(e|cuit|frit|vert|cru|noir|fum|rap|rot?i|farci|confit|chaud|froid|brun)$/;
const OTHER_ENDINGS = {
  en: [],
  nl: [
    dutchEnding('e'),
    ...['je', 'tje', 'pje', 'jes', 'tjes', 'pjes', 'ke', 'kes', 'ske', 'skes'].map((suffix) => ending(suffix)),
    ...['atje', 'atjes'].map((suffix) => ending(suffix, '', /a$/)),
    dutchEnding('etje'),
    dutchEnding('etjes'),
  ],
  es: [
    ending('a', 'o', SPANISH_ADJECTIVE),
    ending('as', 'o', SPANISH_ADJECTIVE),
    ...['ito', 'itos'].map((suffix) => ending(suffix, 'o')),
    ...['ita', 'itas'].map((suffix) => ending(suffix, 'a')),
  ],
  fr: [ending('e', '', FRENCH_ADJECTIVE), ending('es', '', FRENCH_ADJECTIVE)],
};

const strip = (word, rules) => {
  const bases = [];
  for (const { suffix, bases: basesOf } of rules) {
    if (word.endsWith(suffix)) bases.push(...basesOf(word.slice(0, -suffix.length)));
  }
  return bases.filter((base) => base.length >= SHORTEST_BASE || SHORT_NOUNS.includes(base));
};

/** What the word's singular could be in a language. These are guesses: the index decides which exist. */
export const singulars = (word, lang) => strip(word, PLURALS[lang]);

/** The singulars, and what the word could be without a diminutive or an adjective's ending. */
export const baseForms = (word, lang) => [...singulars(word, lang), ...strip(word, OTHER_ENDINGS[lang])];
