import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

const tokensOf = (compiled) => (Array.isArray(compiled) ? compiled : []);

/** What a message shows and chooses by. A translation may add plurals, which other grammars need. */
const partsOf = (compiled, counted) =>
  tokensOf(compiled).flatMap((token) => {
    if (typeof token === 'string') return token === '#' && counted ? [{ shown: counted }] : [];
    const [name, type, cases] = token;
    if (!type) return [{ shown: name }];
    const branches = Object.entries(cases ?? {}).filter(([key]) => key !== 'offset');
    return [
      { name, type, keys: branches.map(([key]) => key) },
      ...branches.flatMap(([, branch]) => partsOf(branch, type === 'plural' ? name : counted)),
    ];
  });

const shownIn = (parts) => [...new Set(parts.flatMap(({ shown }) => (shown ? `{${shown}}` : [])))].sort().join(' ');

const choiceFault = ({ name, type, keys }, english) => {
  const original = english.find((part) => part.name === name);
  if (!original && !english.some(({ shown }) => shown === name)) return `chooses by the unknown {${name}}`;
  if (!keys.includes('other')) return `has no “other” for {${name}}`;
  const sameCases = original?.type === 'select' && original.keys.toSorted().join() === keys.toSorted().join();
  return type === 'plural' || sameCases ? null : `has other cases for {${name}} than the English`;
};

/** What is wrong with a translation, or null. */
export const translationFault = (message, translation) => {
  if (!translation?.trim()) return 'is not translated';
  const english = partsOf(compileMessageOrThrow(message));
  let parts;
  try {
    parts = partsOf(compileMessageOrThrow(translation));
  } catch (error) {
    return `cannot be read: ${error.message.split('\n')[0]}`;
  }
  if (shownIn(parts) !== shownIn(english)) {
    return `shows ${shownIn(parts) || 'no placeholder'} where the English shows ${shownIn(english) || 'none'}`;
  }
  return parts.map((part) => part.type && choiceFault(part, english)).find(Boolean) ?? null;
};

/** Both are Lingui catalogues by id: what the code holds now, and one language's file. */
export const catalogueFaults = (inCode, inFile) => [
  ...Object.entries(inCode).flatMap(([id, { message }]) => {
    const fault = inFile[id] ? translationFault(message, inFile[id].translation) : 'is new: run npm run messages';
    return fault ? `“${message}” ${fault}` : [];
  }),
  ...Object.entries(inFile).flatMap(([id, { message }]) =>
    inCode[id] ? [] : `“${message}” is no longer in the code: run npm run messages`,
  ),
];
