import { useState } from 'react';
import { Text, View } from 'react-native';
import { countOf, formatKcal } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { gradeLabel } from '../../model/nutrition/mealGrade.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { TARGET } from '../../styles/tokens.js';
import { useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import Button from '../common/Button.jsx';
import GradeBadge from '../common/GradeBadge.jsx';
import Icon from '../common/Icon.jsx';
import Touch from '../common/Touch.jsx';
import UndoButton from './UndoButton.jsx';
import WhySheet from './WhySheet.jsx';

// The footer never scrolls, so its text grows less than the page's.
const MAX_SCALE = 1.3;

const Totals = ({ items }) => {
  const { colors, fontSize, type } = useTheme();
  const [explaining, setExplaining] = useState(false);
  const sized = (style, points) => ({
    maxFontSizeMultiplier: MAX_SCALE,
    style: [style, { fontSize: fontSize(points, MAX_SCALE) }],
  });
  const { kcal, grade, unknown } = summariseItems(items);
  return (
    <View style={layout.spread}>
      <View>
        <Text testID="meal-total" {...sized(type.figure, 20)}>
          {formatKcal(kcal)}
        </Text>
        <Text {...sized(type.muted, 14)}>
          {unknown.kcal > 0 ? `${countOf(unknown.kcal, 'item')} not counted` : countOf(items.length, 'item')}
        </Text>
      </View>
      <Touch
        label={`Meal grade: ${gradeLabel(grade)}. Why?`}
        onPress={() => setExplaining(true)}
        style={[layout.row, { minHeight: TARGET }]}
      >
        <GradeBadge grade={grade} />
        <Text {...sized(type.body, 16)}>{gradeLabel(grade)}</Text>
        <Icon name="information-circle-outline" size={20} color={colors.muted} />
      </Touch>
      {explaining && <WhySheet items={items} onClose={() => setExplaining(false)} />}
    </View>
  );
};

const MealFooter = ({ title, onSave }) => {
  const items = useMealDraft((draft) => draft.items);
  return (
    <>
      {items.length > 0 && <Totals items={items} />}
      <View style={layout.row}>
        <UndoButton />
        <Button title={title} onPress={onSave} style={layout.fill} />
      </View>
    </>
  );
};

export default MealFooter;
