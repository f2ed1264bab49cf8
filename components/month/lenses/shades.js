import { LENSES, shadeOf, showsIn } from '../../../model/diary/month/lenses.js';
import { tint } from '../../../styles/tokens.js';

/** `{ fill, ink }` for a shade from 1 to 5. One hue, so that a low value is no warning. */
export const shadeLook = ({ categoryColors, colors, shades }, category, shade = shades.length) => {
  const [opacity, ink] = shades[shade - 1];
  return { fill: tint(categoryColors[category], opacity), ink: colors[ink] };
};

/** A day in a measure's lens: its shade, grey where its entries lack the value, and null where it has none. */
export const dayLook = (theme, lens, figures, format) => {
  if (!showsIn(lens, figures)) return null;
  const { category, read } = LENSES[lens];
  const value = read(figures, format);
  if (value == null) return { fill: theme.colors.well, ink: theme.colors.text };
  return shadeLook(theme, category, shadeOf(lens, value, format));
};
