import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { summariseItems } from '../../../model/meals/figures.js';
import { servingItems } from '../../../model/recipes/recipe.js';
import { gradeLabel, knownGradeText } from '../../../viewmodel/foods/gradeWords.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET } from '../../../styles/tokens.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { useDraftMeals, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import Button from '../../common/Button.jsx';
import GradeBadge from '../../common/GradeBadge.jsx';
import Icon from '../../common/Icon.jsx';
import Touch from '../../common/Touch.jsx';
import UndoButton from '../UndoButton.jsx';
import WhySheet from '../WhySheet.jsx';

/** A day gets no grade, so several meals show theirs in their headings alone. */
const Totals = ({ items, servings, graded }) => {
  const { colors, fontSize, type } = useTheme();
  const format = useFormat();
  const [explaining, setExplaining] = useState(false);
  const sized = (style, points) => ({
    maxFontSizeMultiplier: BAR_TEXT_SCALE,
    style: [style, { fontSize: fontSize(points, BAR_TEXT_SCALE) }],
  });
  const figures = summariseItems(items);
  const { grade, unknown } = figures;
  const count = plural(items.length, { one: '# item', other: '# items' });
  const energy = format.energyOf(servings > 1 ? summariseItems(servingItems({ items, servings })) : figures);
  const uncounted = unknown.kcal;
  const detail =
    uncounted > 0 ? plural(uncounted, { one: '# item not counted', other: '# items not counted' }) : energy && count;
  const known = graded ? knownGradeText(items) : null;
  const rating = known ?? gradeLabel(grade);
  return (
    <View style={layout.spread}>
      <View>
        <Text testID="meal-total" {...sized(type.figure, 20)}>
          {energy && servings > 1 ? t`${energy} a serving` : (energy ?? count)}
        </Text>
        {detail && <Text {...sized(type.muted, 14)}>{detail}</Text>}
      </View>
      {graded && (
        <Touch
          label={t`Meal grade: ${rating}. Why?`}
          onPress={() => setExplaining(true)}
          style={[layout.row, { minHeight: TARGET }]}
        >
          <GradeBadge grade={grade} />
          <Text {...sized(type.body, 16)}>{gradeLabel(grade)}</Text>
          <Icon name="information-circle-outline" size={20} color={colors.muted} />
        </Touch>
      )}
      {known && <Text {...sized([type.muted, { width: '100%' }], 14)}>{known}</Text>}
      {explaining && <WhySheet items={items} onClose={() => setExplaining(false)} />}
    </View>
  );
};

const MealFooter = ({ title, servings, onSave }) => {
  const items = useMealDraft((draft) => draft.items);
  const meals = useDraftMeals();
  return (
    <>
      {items.length > 0 && <Totals items={items} servings={servings} graded={meals.length === 1} />}
      <View style={layout.row}>
        <UndoButton />
        <Button title={title} onPress={onSave} style={layout.fill} />
      </View>
    </>
  );
};

export default MealFooter;
