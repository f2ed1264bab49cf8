// How typed text and food names are made comparable. Search, the parser and the catalogue builder all use these.

const NON_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[‘’ʼ´`]/g;
// Letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN_SPELLING = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ĳ: 'ij', ı: 'i', ł: 'l', đ: 'd' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');
// Latin letters and digits, plus the other alphabets, so that a person's own food can be named in any script.
const WORD = /[a-z0-9\u00f0\u00fe\u0100-\u1fff\u3040-\ud7ff]+/g;
const POSSESSIVE = /'s\b/g;

/** Lower case without accents or ligatures: "Œuf à la coque" gives "oeuf a la coque". Punctuation stays. */
export const fold = (text) => {
  const lower = text.toLowerCase().replace(APOSTROPHES, "'");
  if (!NON_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLING[letter]);
};

/** The folded words of a text. "Shepherd's pie" gives shepherds, pie; "jus d'orange" gives jus, d, orange. */
export const words = (text) => fold(text).replace(POSSESSIVE, 's').match(WORD) ?? [];

/** Equal for texts that differ only in case, accents, spacing or punctuation. */
export const wordsKey = (text) => words(text).join(' ');
