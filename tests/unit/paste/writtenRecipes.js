// recipes/*.txt are model-written pages, each under "=== name | servings". What a line should become follows its
// "=>": a pattern for the food's English name, and its grams or their range.
import { readFileSync } from 'node:fs';

const expectationOf = (text) => {
  const [, name, least, most = least] = text.match(/^(.+) ([\d.]+)(?:-([\d.]+))?$/);
  return { name: new RegExp(name, 'i'), least: Number(least), most: Number(most) };
};

export const writtenRecipes = (lang) =>
  readFileSync(new URL(`recipes/${lang}.txt`, import.meta.url), 'utf8')
    .split(/^=== /m)
    .slice(1)
    .map((page) => {
      const [header, ...lines] = page.trim().split('\n');
      const [name, servings] = header.split(' | ');
      const marked = lines.map((line) => line.split(' => '));
      return {
        ...{ lang, name, servings: Number(servings) },
        text: marked.map(([typed]) => typed).join('\n'),
        expected: marked.flatMap(([, wanted]) => wanted?.split('; ').map(expectationOf) ?? []),
      };
    });
