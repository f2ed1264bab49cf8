import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { capitalise, details } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { changesBetween, differenceLine } from '../../model/meals/recipeDifference.js';
import { servingItems } from '../../model/meals/recipes.js';
import { gradeLabel } from '../../model/nutrition/mealGrade.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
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
  const { kcal, grade } = summariseItems(servingItems(recipe));
  const facts = details(format.energy(kcal, recipe.servings && 'a serving'), gradeLabel(grade));
  const difference =
    original && capitalise(differenceLine(changesBetween(servingItems(original), servingItems(recipe))));
  const detail = [difference, facts].filter(Boolean).join('\n');
  const handleOpen = () => navigation.push('Recipe', { ...params, recipeId: recipe.id });
  return (
    <View style={{ marginLeft: Math.min(depth, 2) * (largeText ? space.s : space.xl) }}>
      <ListRow
        divided={divided}
        start={<GradeBadge grade={grade} />}
        title={recipe.name}
        detail={detail}
        label={`Use ${original ? 'variant' : 'recipe'} ${recipe.name}, ${detail}`}
        onPress={() => pick({ kind: 'recipe', entry: recipe })}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            color={colors.action}
            label={`Open ${recipe.name}`}
            style={{ marginRight: -space.m }}
            onPress={handleOpen}
          />
        }
      />
    </View>
  );
};

export default RecipeRow;
