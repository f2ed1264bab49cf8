import { namesIn, LANGUAGES } from '../../../foods/names.js';
import { wordsKey } from '../../../foods/text.js';
import { rememberedFood } from '../../../parsing/linking.js';
import { parseMeal } from '../../../parsing/parseMeal.js';
import { amountOfLine, amountsIn, statedNutrients } from './amounts.js';
import { nameOfLine } from './name.js';
import { withKitchenPortions } from './pantry.js';
import { foodAsWritten } from './state.js';
import { blank, QUOTED, tokensOfLine } from './tokens.js';
import { weighLine } from './weighLine.js';

/** A food's whole name in quotation marks is that very food. Shared text writes it so where no other words would do. */
const quotedFood = (text, { foods, lang }) => {
  const name = text.match(QUOTED)?.[1];
  const isCalledSo = (food) => LANGUAGES.some((one) => namesIn(food, one)[0] === name);
  return name ? foods.search(name, { lang }).find(({ food }) => isCalledSo(food))?.food : null;
};

/** An own name may hold digits, commas or brackets, so the parser has the whole line first. */
const ownPhrase = (text, options) => {
  const key = ` ${wordsKey(text)} `;
  if (!options.foods.ownFoods.some(({ nameEn }) => key.includes(` ${wordsKey(nameEn)} `))) return null;
  const { phrases } = parseMeal(text, { ...options, raw: true });
  const [{ food, label } = {}] = phrases;
  const isOwn = food && !options.foods.catalogue.byId(food.id) && wordsKey(label).endsWith(wordsKey(food.nameEn));
  return isOwn && phrases.length === 1 ? phrases[0] : null;
};

const foodAndName = (line, amounts, amount, options) => {
  const name = nameOfLine(line, amounts, options);
  const remembered = rememberedFood(name.label, options);
  if (remembered && !remembered.recipe)
    return { food: remembered, name: { ...name, link: { used: [], ...name.link, isUnsure: false } } };
  const food = name.link && foodAsWritten(line, name, amount, options.foods);
  return { name, food: food && withKitchenPortions(food, food.sort === name.link.food.sort ? name.link.portions : []) };
};

/** A pan is no ingredient, but "pan rallado" and "oven chips" are. */
const isEquipment = ({ tokens, link }, amount) => {
  const tools = tokens.filter(({ within, isOfAmount }) => within.equipment && !isOfAmount);
  const isRemark = tokens.some(({ opens, start }) => (opens.remarks || opens.company) && start < tools[0]?.start);
  if (tools.length === 0 || isRemark || (link && (amount?.measure || amount?.unit))) return false;
  return (
    !link ||
    link.used.every((token) => tools.includes(token)) ||
    (link.isUnsure && tools.at(-1).start > link.used.at(-1).start)
  );
};

/** One ingredient line as a phrase like those of `parseMeal`, or null when it asks for equipment. */
export const readLine = (text, options) => {
  const exact = quotedFood(text, options);
  const line = tokensOfLine(exact ? text.replace(QUOTED, blank) : text, options.lang);
  const own = !exact && ownPhrase(line.text, options);
  if (own) return own;
  const amounts = amountsIn(line.tokens);
  const amount = amountOfLine(line, amounts);
  const { food, name } = exact
    ? { food: exact, name: { label: text.match(QUOTED)[1], isQuoted: true, tokens: [], link: { used: [] } } }
    : foodAndName(line, amounts, amount, options);
  if (isEquipment(name, amount)) return null;
  return {
    label: name.label || text,
    food,
    ...weighLine(food, amount, line, name, options.foods),
    nutrients: statedNutrients(amounts),
    linkUnsure: Boolean(name.link?.isUnsure),
    parts: [],
    without: [],
  };
};
