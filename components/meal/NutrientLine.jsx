import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { details, formatGrams } from '../../model/basics/format.js';
import { MAIN_NUTRIENTS } from '../../model/basics/nutrients.js';
import { summariseItems } from '../../model/meals/figures.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { nutrientName } from '../../viewmodel/language/vocabulary.js';

const SHOWN = MAIN_NUTRIENTS.filter((key) => key !== 'kcal');

/** The items' totals, under their rows. A total that lacks an item's value says "at least". */
const NutrientLine = ({ items }) => {
  const { surface, type } = useTheme();
  const format = useFormat();
  const total = summariseItems(items);
  const parts = SHOWN.filter((key) => total[key] != null).map((key) => {
    const name = key === 'saltG' && format.saltUnit === 'sodium' ? t`Sodium` : nutrientName(key);
    const amount = key === 'saltG' ? format.salt(total) : formatGrams(total[key]);
    // No-break spaces keep a name with its figure.
    return (total.unknown[key] > 0 ? t`${name} at least ${amount}` : `${name} ${amount}`).replaceAll(' ', '\u00A0');
  });
  if (parts.length === 0) return null;
  return <Text style={[type.muted, surface.divided, { paddingVertical: space.m }]}>{details(...parts)}</Text>;
};

export default NutrientLine;
