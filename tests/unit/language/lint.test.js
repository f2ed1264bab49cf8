import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Linter } from 'eslint';
import config from '../../../eslint.config.cjs';

const { files, ...wording } = config.find((part) => part.plugins?.lingui);
const withJsx = { ...wording, languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } };
const isRefused = (code) => new Linter().verify(code, withJsx).some(({ ruleId }) => ruleId);

test('lint refuses text that would not be translated', () => {
  const bare = [
    '<Text>Nothing yet</Text>',
    '<Text>or</Text>',
    '<Button title="Save" />',
    '<Chip title="more" />',
    "showNotice('Saved')",
    'x = `${count} items`',
    'x = t`Too early`',
    '() => t`Log ${meal.name}`',
  ];
  assert.deepEqual(bare.filter(isRefused), bare);
});

test('lint lets codes, symbols and marked text through', () => {
  const fine = [
    '<Icon name="chevron-back" />',
    "navigation.navigate('Day')",
    'x = `${grams} g`',
    '() => <Button title={t`Save`} />',
    '() => plural(count, { one: `${shown} step`, other: `${shown} steps` })',
  ];
  assert.deepEqual(fine.filter(isRefused), []);
});
