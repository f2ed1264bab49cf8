import { t } from '@lingui/core/macro';
import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { details } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { changesBetween } from '../../model/recipes/difference.js';
import { servingItems } from '../../model/recipes/recipe.js';
import { gradeLabel } from '../../viewmodel/foods/gradeWords.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { differenceLine } from '../../viewmodel/recipes/tweakWords.js';
import GradeBadge from '../common/GradeBadge.jsx';
import IconButton from '../common/IconButton.jsx';
import ListRow from '../common/ListRow.jsx';
import { usePickFromPast } from './usePickFromPast.js';

/** A tap copies a serving into the logger. A variant says how it differs from its `original`. */
const RecipeRow = ({ recipe, original, depth = 0, divided }) => {
  const { colors, largeText } = useTheme();
  const navigation = useNavigation();
  const { params } = useRoute();
  const pick = usePickFromPast();
  const format = useFormat();
  const { grade, ...figures } = summariseItems(servingItems(recipe));
  const { name } = recipe;
  const energy = format.energyOf(figures);
  const facts = details(energy && recipe.servings ? t`${energy} a serving` : energy, gradeLabel(grade));
  const difference = original && differenceLine(changesBetween(servingItems(original), servingItems(recipe)));
  const detail = [difference, facts].filter(Boolean).join('\n');
  const handleOpen = () => navigation.push('Recipe', { ...params, recipeId: recipe.id });
  return (
    <View style={{ marginLeft: Math.min(depth, 2) * (largeText ? space.s : space.xl) }}>
      <ListRow
        divided={divided}
        start={<GradeBadge grade={grade} />}
        title={name}
        detail={detail}
        label={original ? t`Use variant ${name}, ${detail}` : t`Use recipe ${name}, ${detail}`}
        onPress={() => pick({ kind: 'recipe', entry: recipe })}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            color={colors.action}
            label={t`Open ${name}`}
            style={{ marginRight: -space.m }}
            onPress={handleOpen}
          />
        }
      />
    </View>
  );
};

export default RecipeRow;
