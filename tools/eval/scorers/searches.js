import { describeResult, firstResult, outcomeLines, shareLine, shareLinesBy } from '../searchScoring.js';

const judge = ({ lang, query, name, not = [], kind }) => {
  const found = firstResult(query, lang);
  const isInName = (part) => found.food.nameEn.toLowerCase().includes(part);
  const right = found !== null && name.some(isInName) && !not.some(isInName);
  return { lang, kind, right, detail: `${lang} ${query}: ${describeResult(found)} | wanted ${name.join(' or ')}` };
};

export default (rows, { verbose }) => {
  const outcomes = rows.map(judge);
  return [
    ...(verbose ? outcomeLines(outcomes) : []),
    shareLine('right first result', outcomes),
    ...shareLinesBy('lang', outcomes),
    ...shareLinesBy('kind', outcomes),
  ].join('\n');
};
