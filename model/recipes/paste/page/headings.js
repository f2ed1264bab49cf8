// The sub-headings of an ingredient list: "For the sauce", "Topping:", "DOUGH".
import { linesOf, wordsOf } from './lines.js';

const LONGEST_HEADING = 8;
const LONGEST_BARE_HEADING = 4;

const isShouted = ({ text }) => text === text.toUpperCase() && text !== text.toLowerCase();
const isTitleCase = ({ text }) =>
  text.split(' ').every((word) => word.length <= 3 || word[0] !== word[0].toLowerCase());

const isHeading = (line, place, lines) => {
  const next = lines.slice(place + 1).find(({ isBlank }) => !isBlank);
  const { text, words, phrases } = line;
  if (text.endsWith(':') || line.section) return true;
  if (!next || line.hasAmount || words.length > LONGEST_HEADING || /:./.test(text)) return false;
  if (phrases.some(({ from, is }) => from === 0 && is.headingOpeners) && !text.includes(',')) return true;
  if (
    (line.isEmphasised && !next.isEmphasised) ||
    (isShouted(line) && !isShouted(next) && text.length > LONGEST_BARE_HEADING)
  )
    return true;
  if (next.isBulleted && !line.isBulleted) return true;
  const endsAs = (kind) => phrases.find(({ to, is }) => to === words.length && is[kind]);
  const part = endsAs('components') ?? endsAs('foodComponents');
  if (!part || words.length > LONGEST_BARE_HEADING || /[(,]/.test(text)) return false;
  // "Peanut sauce" heads a group only where one starts; elsewhere it is poured.
  const opensGroup = place === 0 || lines[place - 1].isBlank;
  return part.from === 0 || (next.hasAmount && (opensGroup || (endsAs('components') && isTitleCase(line))));
};

/** "Sauce: 2 tbsp soy sauce" has a heading of its own. */
const inlineHeading = ({ text, phrases }, lang) => {
  const [, heading, rest] = text.match(/^([^:\d]+?) ?: (\S+ .*[a-z]{3}.*)$/i) ?? [];
  if (!heading || linesOf(rest, lang)[0].isOnlyAmount) return null;
  const namesPart = ({ from, to, is }) =>
    (from === 0 && is.headingOpeners) || (to === wordsOf(heading).length && (is.components || is.foodComponents));
  return phrases.some(namesPart) ? { text: rest, heading } : null;
};

/** `{ text, heading }` for each line of the list that is no heading itself. */
export const underHeadings = (lines, lang) => {
  let heading = null;
  return lines.flatMap((line, place) => {
    if (line.isBlank) return [];
    const inline = inlineHeading(line, lang);
    if (inline) return inline;
    if (!isHeading(line, place, lines)) return { text: line.body, heading };
    heading = line.text.replace(/ ?:$/, '');
    return [];
  });
};
