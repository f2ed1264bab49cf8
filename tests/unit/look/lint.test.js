import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Linter } from 'eslint';
import config from '../../../eslint.config.cjs';

const { rules } = config.find((part) => part.ignores?.some((path) => path.includes('palettes')));
const languageOptions = { parserOptions: { ecmaFeatures: { jsx: true } } };
const findings = (code) => new Linter().verify(code, { languageOptions, rules }).length;

test('lint refuses a colour outside the theme', () => {
  const colours = [
    "x = '#fff'",
    'x = `0 1px rgba(0, 0, 0, ${y})`',
    "x = { borderColor: 'red' }",
    '<Rect fill="white" />',
    "import './palettes.js'",
  ];
  assert.deepEqual(colours.map(findings), [1, 1, 1, 1, 1]);
  assert.equal(findings('<Path fill="none" stroke={colors.line} />'), 0);
});
