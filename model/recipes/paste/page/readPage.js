// Finds the parts of a pasted recipe: by their headings where it has them, and else by the look of its lines.
import { underHeadings } from './headings.js';
import { asIngredient, linesOf, withAmountsJoined } from './lines.js';
import { cookedGramsOf, isNumberLine, isWeightLine, isYieldLine, servingsOf } from './yields.js';

const SENTENCE = { fewestWords: 3, wordsWithoutStop: 12, wordsAfterAmount: 16 };
const LINES_LOOKED_AHEAD = 3;
const LONGEST_NAME = 120;
const SHORTEST_LEAD_IN = 7;
const PERSON = /^[A-Z]\S+ (?:[a-z]{2,3} ){0,2}[A-Z]\S+$/;
const LONE_STEP_NUMBER = /^(\d{1,2})\.?\n+(?=[^\d\n])/gm;

const opens = (kind) => (line) => line.section?.kind === kind;
const isFact = (line) => line.isClutter || isYieldLine(line) || isWeightLine(line);
const indexFrom = (lines, start, isWanted) => {
  const found = lines.findIndex((line, place) => place >= start && isWanted(line, place));
  return found < 0 ? lines.length : found;
};

const isProse = (line) => {
  if (line.phrases.some(({ from, is }) => from === 0 && is.step)) return true;
  const count = line.tokens.filter(({ type, depth }) => type === 'word' && depth === 0).length;
  const hasStop = /[.!?]$/.test(line.text);
  if (line.opensWithAmount) return hasStop && count >= SENTENCE.wordsAfterAmount && !line.tokens[1]?.is.unit;
  const isList = line.text.split(',').length > count / 3;
  return hasStop || line.isNumbered ? count >= SENTENCE.fewestWords : count >= SENTENCE.wordsWithoutStop && !isList;
};

const isIngredient = (line) => line.hasAmount && !line.section && !isFact(line) && !isProse(line);

const isMeasuredOut = (line) => line.hasNumber && isIngredient(line) && !isNumberLine(line);

/** Headings between "Ingredients" and its first lines are the other tabs of the page. */
const withoutTabs = (lines) => {
  const filled = lines.filter((line) => line.section || !isFact(line));
  const tabs = filled.flatMap((line, place) => {
    if (!opens('ingredients')(line)) return [];
    const end = indexFrom(
      filled,
      place + 1,
      ({ section }) => !section || section.rest || section.kind === 'ingredients',
    );
    return filled.slice(end, end + LINES_LOOKED_AHEAD).some(isMeasuredOut) ? filled.slice(place + 1, end) : [];
  });
  return lines.filter((line) => !tabs.includes(line));
};

/** A page may say "Ingredients" in its menu or its story too. The list is where most amounts follow. */
const listHeading = (lines) => {
  const strengthAt = (place) => {
    const end = indexFrom(
      lines,
      place + 1,
      ({ section }) => section && !(section.kind === 'ingredients' && section.isTitled),
    );
    return lines.slice(place + 1, end).filter(isIngredient).length;
  };
  const places = lines.flatMap((line, place) =>
    opens('ingredients')(line) ? { place, strength: strengthAt(place) } : [],
  );
  return places.reduce((best, one) => (one.strength > best.strength ? one : best), places[0])?.place;
};

/** Without a heading, the list starts at its first amount, or at the plain lines just above that. */
const listStart = (lines, mayBeName) => {
  const top = indexFrom(lines, 0, (line) => !isFact(line));
  const first = indexFrom(
    lines,
    0,
    (line, place) =>
      isIngredient(line) &&
      !isNumberLine(line) &&
      !(place === top && lines[place + 1] && isYieldLine(lines[place + 1])),
  );
  if (first === lines.length) return top;
  let start = first;
  while (
    start > top &&
    !isFact(lines[start - 1]) &&
    !isProse(lines[start - 1]) &&
    !lines[start - 1].section &&
    !isNumberLine(lines[start - 1])
  )
    start -= 1;
  return start === top && start < first && mayBeName(lines[top], lines[top + 1].isBlank) ? start + 1 : start;
};

const listEnd = (lines, start, namesFood) => {
  const limit = indexFrom(lines, start, (line, place) => {
    if (!line.section || opens('ingredients')(line)) return false;
    // "Note: use a ripe one" may stand amid the ingredients.
    return !(line.section.rest && !opens('method')(line) && lines[place + 2] && isIngredient(lines[place + 2]));
  });
  const isListAhead = (place) =>
    lines
      .slice(place + 1, limit)
      .filter(({ isBlank }) => !isBlank)
      .slice(0, LINES_LOOKED_AHEAD)
      .some((line) => line.opensWithAmount && isMeasuredOut(line));
  if (lines[limit]?.section.kind === 'method') return limit;
  const prose = Math.min(
    limit,
    indexFrom(lines, start + 1, (line, place) => isProse(line) && !isListAhead(place)),
  );
  // Short lines between the last gap and the first sentence are steps too.
  const lastAmount = lines.slice(0, prose).findLastIndex(isMeasuredOut);
  const gap = indexFrom(lines, Math.max(start, lastAmount), ({ isBlank }) => isBlank);
  const isDoubleSpaced = lastAmount > start && lines[lastAmount - 1].isBlank;
  const areSteps = () => prose < limit || !lines.slice(gap, limit).some((line) => !line.isBlank && namesFood(line));
  return gap < prose && !isDoubleSpaced && areSteps() ? gap : prose;
};

const isLeadIn = ({ text, words }) => text.endsWith(':') && words.length >= SHORTEST_LEAD_IN;

/** The title stands last before the first rating, time or sentence, where a site's menu comes before it. */
const nameIn = (lines, { lang, namesFood, mayNameFood }) => {
  // Above the list, "Ingredients" is an entry of that menu.
  const head = lines.filter((line) => !opens('ingredients')(line) && !isLeadIn(line));
  const isTitle = (line) =>
    !isFact(line) && !line.section && !line.followsHeading && !isNumberLine(line) && line.text.length <= LONGEST_NAME;
  const first = indexFrom(head, 0, isTitle);
  const end = indexFrom(
    head,
    first + 1,
    (line) => (isFact(line) && /\d/.test(line.text) && !line.isAddress) || isProse(line) || line.section,
  );
  const titles = head.slice(first, end).filter(isTitle);
  const [above, last] = titles.slice(-2);
  const endsInAuthor = () =>
    above.words.length > 1 && !last.isEmphasised && mayNameFood(above) && !namesFood(last) && PERSON.test(last.text);
  const title = (titles.length > 2 ? (endsInAuthor() ? above : last) : titles[0])?.text;
  // "Soup (serves 4)" is logged as "soup".
  return title?.replace(/ \(([^()]*\d[^()]*)\)$/, (all, aside) => (isFact(linesOf(aside, lang)[0]) ? '' : all)) || null;
};

/** The method and the notes as they were typed. What follows a heading such as "Nutrition" is dropped. */
const textsIn = (lines, firstKind) => {
  const texts = { method: [], notes: [], otherSection: [], ingredients: [] };
  let kind = firstKind;
  for (const line of lines) {
    const { section } = line;
    // "Tip: …" and "How to make the sauce" are a part of the text that they stand in.
    const isInText =
      section &&
      texts[kind].some(Boolean) &&
      ['method', 'notes'].includes(kind) &&
      (section.rest || section.isTitled || section.kind === kind);
    if (section && !isInText) {
      kind = section.kind;
      texts[kind].push(section.rest);
    } else if (!line.isButton && !line.followsHeading) texts[kind].push(line.typed);
  }
  const joined = (typed) =>
    typed
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .replace(LONE_STEP_NUMBER, '$1. ')
      .replace(/\*\*(.+?)\*\*/g, '$1')
      .trim() || null;
  return { method: joined(texts.method), notes: joined(texts.notes) };
};

/** A second "You will need", with no food and no measure under it, lists the equipment. */
const withoutEquipment = (lines, namesFood) => {
  const last = lines.findLastIndex((line) => opens('ingredients')(line) && !line.section.isTitled);
  const isFood = (line) => !line.isBlank && (line.tokens.some(({ own }) => own.unit) || namesFood(line));
  return last > 0 && !lines.slice(last + 1).some(isFood) ? lines.slice(0, last) : lines;
};

const listIn = (lines, lang) => {
  const isYieldWord = (line) =>
    line && isYieldLine(line) && !line.tokens.some(({ type, own }) => type === 'number' || own.number);
  const isBesideYield = (place) =>
    isYieldWord(lines[place + 1]) || (isYieldWord(lines[place - 1]) && !isNumberLine(lines[place - 2]));
  const isAside = (line, place) => (line.section ?? (line.followsHeading && lines[place - 1]?.section))?.rest;
  const isDropped = (line, place) =>
    isFact(line) ||
    (line.section && !line.section.isTitled) ||
    isAside(line, place) ||
    (isNumberLine(line) && isBesideYield(place));
  const kept = lines.filter((line, place) => line.isBlank || !isDropped(line, place));
  return underHeadings(withAmountsJoined(kept, lang), lang);
};

/**
 * `{ name, servings, cookedGrams, list: [{ text, heading }], method, notes }`. `mayBeName` settles whether a
 * first line that stands right above the ingredients is the name or one of them.
 */
export const readPage = (text, { lang, mayBeName, namesFood, mayNameFood, knownLines = [] }) => {
  const lines = withoutTabs(
    linesOf(text, lang)
      .map((line) => (knownLines.includes(line.text) ? asIngredient(line) : line))
      .filter((line) => line.isBlank || line.words.length > 0),
  );
  const heading = listHeading(lines);
  const start = heading === undefined ? listStart(lines, mayBeName) : heading + 1;
  const end = listEnd(lines, start, namesFood);
  const head = lines.slice(0, heading ?? start);
  const methodAbove =
    heading === undefined || lines.slice(end).some(isProse) ? head.length : indexFrom(head, 0, opens('method'));
  const filled = lines.filter(({ isBlank }) => !isBlank);
  return {
    name: nameIn(head, { lang, namesFood, mayNameFood }),
    servings: servingsOf(filled, isYieldLine) ?? servingsOf(head, ({ statesYield }) => statesYield),
    cookedGrams: cookedGramsOf(head),
    list: listIn(withoutEquipment(lines.slice(start, end), namesFood), lang),
    ...textsIn(
      [...lines.slice(end), ...(head.slice(methodAbove).some(isProse) ? head.slice(methodAbove) : [])],
      'method',
    ),
  };
};
