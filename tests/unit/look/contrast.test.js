import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALETTES } from '../../../styles/palettes.js';

const [TEXT, MARK] = [4.5, 3];

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
const over = (color, opacity, ground) =>
  channels(color).map((value, at) => value * opacity + channels(ground)[at] * (1 - opacity));
const luminance = (color) =>
  (Array.isArray(color) ? color : channels(color))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, at) => sum + value * [0.2126, 0.7152, 0.0722][at], 0.05);

const holds = (least, inks, grounds) => {
  for (const ink of inks) {
    for (const ground of grounds) {
      const ratio = Math.max(luminance(ink) / luminance(ground), luminance(ground) / luminance(ink));
      assert.ok(ratio >= least, `${ink} on ${ground} has ${ratio.toFixed(2)}:1`);
    }
  }
};

for (const [name, { colors, categoryColors, macroColors, gradeColors, shades }] of Object.entries(PALETTES)) {
  const categories = Object.values(categoryColors);
  const grades = Object.values(gradeColors);
  const grounds = [colors.page, colors.card, colors.well];

  test(`${name}: text has 4.5:1 on every ground`, () => {
    holds(
      TEXT,
      [colors.text, colors.muted, colors.action, colors.danger],
      [...grounds, colors.actionTint, colors.doubt],
    );
    holds(TEXT, [colors.text], [colors.track, colors.thumb]);
    holds(TEXT, [colors.onNotice], [colors.notice]);
    holds(TEXT, [colors.onFill], [colors.action, colors.active, colors.danger, ...categories]);
    for (const { ink, fill } of grades) holds(TEXT, [ink], [fill]);
    for (const [opacity, ink] of shades) {
      holds(
        TEXT,
        [colors[ink]],
        categories.map((color) => over(color, opacity, colors.card)),
      );
    }
  });

  test(`${name}: marks have 3:1 on every ground`, () => {
    holds(
      MARK,
      [...categories, ...Object.values(macroColors), ...grades.map(({ edge }) => edge), colors.active],
      grounds,
    );
    holds(MARK, [colors.fieldLine], [colors.page, colors.card]);
  });
}

test('both themes have the same tokens', () => {
  const tokensOf = (palette) => Object.entries(palette).map(([group, values]) => [group, Object.keys(values)]);
  assert.deepEqual(tokensOf(PALETTES.dark), tokensOf(PALETTES.light));
});
