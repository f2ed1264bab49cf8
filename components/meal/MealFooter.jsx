import { useState } from 'react';
import { Text, View } from 'react-native';
import { countOf } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { gradeLabel } from '../../model/nutrition/mealGrade.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import Button from '../common/Button.jsx';
import GradeBadge from '../common/GradeBadge.jsx';
import Icon from '../common/Icon.jsx';
import Touch from '../common/Touch.jsx';
import UndoButton from './UndoButton.jsx';
import WhySheet from './WhySheet.jsx';

const Totals = ({ items }) => {
  const { colors, fontSize, type } = useTheme();
  const format = useFormat();
  const [explaining, setExplaining] = useState(false);
  const sized = (style, points) => ({
    maxFontSizeMultiplier: BAR_TEXT_SCALE,
    style: [style, { fontSize: fontSize(points, BAR_TEXT_SCALE) }],
  });
  const { kcal, grade, unknown } = summariseItems(items);
  const count = countOf(items.length, 'item');
  const energy = format.energy(kcal);
  const detail = unknown.kcal > 0 ? `${countOf(unknown.kcal, 'item')} not counted` : energy && count;
  return (
    <View style={layout.spread}>
      <View>
        <Text testID="meal-total" {...sized(type.figure, 20)}>
          {energy ?? count}
        </Text>
        {detail && <Text {...sized(type.muted, 14)}>{detail}</Text>}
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
