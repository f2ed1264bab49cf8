import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { clockOf } from '../../../model/basics/dates.js';
import { details, formatClock } from '../../../model/basics/format.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { TARGET, space } from '../../../styles/tokens.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { useToday } from '../../../viewmodel/common/today.js';
import { dayName } from '../../../viewmodel/language/phrases.js';
import { slotName } from '../../../viewmodel/language/vocabulary.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { chooseMoment } from '../../../viewmodel/meal/mealWhen.js';
import { gradeLabel, knownGradeText } from '../../../viewmodel/foods/gradeWords.js';
import Icon from '../../common/Icon.jsx';
import Touch from '../../common/Touch.jsx';
import { WhenFields } from '../../common/WhenPicker.jsx';
import SlotChoice from './SlotChoice.jsx';

/** Over one of several meals: its slot and total. It opens to change when that meal was. */
const MealHeading = ({ section, namesDay }) => {
  const { colors, type } = useTheme();
  const meal = useMeal();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const figures = summariseItems(section.items);
  const clock = clockOf(section.time);
  const name = details(slotName(section.slot), namesDay && dayName(section.date, today), formatClock(clock));
  const total = details(format.energyOf(figures), knownGradeText(section.items) ?? gradeLabel(figures.grade));
  return (
    <>
      <Touch
        label={t`${name}, ${total}, change the meal or time`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[layout.spread, styles.heading]}
      >
        <View style={[layout.row, layout.shrink]}>
          <Text style={[type.strong, layout.shrink]}>{name}</Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color={colors.muted} />
        </View>
        <Text style={[type.muted, layout.shrink]}>{total}</Text>
      </Touch>
      {open && (
        <View style={[layout.stack, styles.choices]}>
          <SlotChoice section={section} />
          <WhenFields date={section.date} clock={clock} onChange={(when) => chooseMoment(meal, section, when)} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { minHeight: TARGET, marginTop: -space.s, paddingVertical: space.s },
  choices: { paddingBottom: space.m },
});

export default MealHeading;
