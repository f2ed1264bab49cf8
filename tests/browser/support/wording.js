import { compileMessage } from '@lingui/message-utils/compileMessage';
import { COMPENDIUM_CREDIT, DATA_CREDITS } from '../../../components/settings/citations.js';
import { INTERFACE_LANGUAGES } from '../../../locales/index.js';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { namesIn } from '../../../model/foods/names.js';
import { TABLE_TITLES } from '../../../model/foods/sources.js';
import { openCatalogue } from '../../../tools/messages/catalogue.js';

const HOST = /\S+\.[a-z]{2,3}\b/g;

const wordsIn = (texts) =>
  new Set(
    texts
      .join(' ')
      .toLowerCase()
      .replace(HOST, '')
      .match(/\p{L}{2,}/gu),
  );

const IN_EVERY_LANGUAGE = [
  'kcal kJ kg mg ml lb fl oz Ionicons',
  ...Object.values(TABLE_TITLES),
  ...Object.values(INTERFACE_LANGUAGES).map(({ name }) => name),
];

const CITATIONS = [COMPENDIUM_CREDIT, ...DATA_CREDITS].flatMap(({ title, text }) => [title, text]);

/** A compiled message's text, without its placeholders, whose names are English. */
const literals = (tokens) =>
  [tokens ?? []]
    .flat()
    .flatMap((token) => (Array.isArray(token) ? Object.values(token[2] ?? {}).flatMap(literals) : token));

const dateWords = async (language) => {
  const { localize } = (await import(`date-fns/locale/${language}`))[language];
  const all = (count, nameOf) =>
    ['short', 'abbreviated', 'wide'].flatMap((width) =>
      Array.from({ length: count }, (_, at) => nameOf(at, { width })),
    );
  return [...all(12, localize.month), ...all(7, localize.day)];
};

/** All that is shown or spoken. */
export const textsOn = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], [aria-label], [placeholder]')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [element.dir === 'auto' && element.innerText, element.ariaLabel, element.placeholder])
      .filter(Boolean),
  );

const clippedTexts = (page) =>
  page.evaluate(() => {
    const breaksWord = (node) =>
      [...(node.nodeValue ?? '').matchAll(/\p{L}{4,}/gu)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      });
    const overflows = (box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 4;
    return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter((element) => element.clientWidth > 1 && (overflows(element) || [...element.childNodes].some(breaksWord)))
      .map((element) => element.textContent);
  });

/** The checks of a page's words in one language. */
export const wordingChecks = async (language) => {
  const messages = Object.values(await (await openCatalogue()).read(language));
  const interfaceWords = wordsIn([
    ...messages.flatMap(({ translation }) => literals(compileMessage(translation))),
    ...(await dateWords(language)),
    ...IN_EVERY_LANGUAGE,
  ]);
  const foodWords = wordsIn(
    bundledFoods()
      .catalogue.all()
      .map((food) => namesIn(food, language)[0]),
  );
  return {
    /** Text with a word of `englishTexts` that is neither in this language nor in what the person `typed`. */
    englishLeft: async (page, englishTexts, typed) => {
      const [english, own] = [wordsIn(englishTexts), wordsIn(typed)];
      const isEnglish = (word) => english.has(word) && ![interfaceWords, foodWords, own].some((set) => set.has(word));
      return [...new Set(await textsOn(page))]
        .filter((text) => !CITATIONS.includes(text) && [...wordsIn([text])].some(isEnglish))
        .map((text) => `English: ${text}`);
    },
    /** The app's own text, where it is clipped or a word is broken. Names and notes may be shortened. */
    cutOff: async (page) =>
      (await clippedTexts(page))
        .filter((text) => /\p{L}/u.test(text) && [...wordsIn([text])].every((word) => interfaceWords.has(word)))
        .map((text) => `cut off: ${text}`),
  };
};
