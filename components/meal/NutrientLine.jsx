import { Text } from 'react-native';
import { capitalise, details, formatGrams } from '../../model/basics/format.js';
import { MAIN_NUTRIENTS, NUTRIENTS } from '../../model/basics/nutrients.js';
import { summariseItems } from '../../model/meals/figures.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';

const SHOWN = MAIN_NUTRIENTS.filter((key) => key !== 'kcal');

/** The items' totals, under their rows. A total that lacks an item's value says "at least". */
const NutrientLine = ({ items }) => {
  const { surface, type } = useTheme();
  const format = useFormat();
  const total = summariseItems(items);
  const parts = SHOWN.filter((key) => total[key] != null).map((key) => {
    const [name, amount] =
      key === 'saltG'
        ? [capitalise(format.saltUnit), format.salt(total)]
        : [NUTRIENTS[key].name, formatGrams(total[key])];
    // No-break spaces keep a name with its figure.
    return `${name} ${total.unknown[key] > 0 ? 'at least ' : ''}${amount}`.replaceAll(' ', '\u00A0');
  });
  if (parts.length === 0) return null;
  return <Text style={[type.muted, surface.divided, { paddingVertical: space.m }]}>{details(...parts)}</Text>;
};

export default NutrientLine;
