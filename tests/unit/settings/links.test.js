import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostOf } from '../../../model/diary/webAddress.js';
import '../../support/english.js';

const { articles } = await import('../../../assets/articles/index.js');
const { creditsByHeading } = await import('../../../components/settings/credits.js');

test('only an https address has a host', () => {
  assert.equal(hostOf('https://www.Example.org/a?b#c'), 'example.org');
  assert.equal(hostOf('https://example.org:8443'), 'example.org');
  const refused = ['http://example.org', 'mailto:a@example.org', 'file:///a', 'about:blank', 'https://', undefined];
  for (const url of [...refused, 'https://example.org@example.net/', 'app://open?https://example.org']) {
    assert.equal(hostOf(url), null, url);
  }
});

test('the Library explains each subject once', () => {
  assert.deepEqual(
    articles().map(({ id }) => id),
    ['grades', 'salt', 'portions', 'food-data', 'water', 'calories-out', 'sleep', 'mood', 'privacy'],
  );
});

test('every link in an article or a credit is https', () => {
  const links = [...articles().flatMap((article) => article.links), ...Object.values(creditsByHeading()).flat()];
  assert.deepEqual(
    links.filter(({ url }) => hostOf(url) !== new URL(url).hostname.replace(/^www\./, '')),
    [],
  );
});
