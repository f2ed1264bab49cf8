// The sub-headings of an ingredient list: "For the sauce", "Topping:", "DOUGH".
import { isTelling } from '../line/link.js';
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

/** Some sites put "thinly sliced" or "(400 g)" on a line below its ingredient. */
const isRemark = ({ text, tokens, isBulleted, hasNumber, words, phrases }) => {
  if (isBulleted || text[0] !== text[0].toLowerCase()) return false;
  if (/^\([^()]+\)$/.test(text)) return true;
  const remarks = ({ within }) => within.preparation || within.drained || within.remarks || within.company;
  const namesNothing = (token) => remarks(token) || !isTelling(token) || token.own.unit || token.own.fraction;
  if (phrases.some(({ from, to, is }) => is.headingOpeners && to - from === words.length)) return true;
  return !hasNumber && tokens.some(remarks) && tokens.every(namesNothing);
};

/** `{ text, heading }` for each line of the list that is no heading itself. */
export const underHeadings = (lines, lang) => {
  let heading = null;
  const list = [];
  for (const [place, line] of lines.entries()) {
    if (line.isBlank) continue;
    const inline = inlineHeading(line, lang);
    if (inline) list.push(inline);
    else if (isHeading(line, place, lines)) heading = line.text.replace(/ ?:$/, '');
    else if (list.at(-1)?.heading === heading && isRemark(line))
      list.at(-1).text += `${line.text.startsWith('(') ? '' : ','} ${line.text}`;
    else list.push({ text: line.body, heading });
  }
  return list;
};
