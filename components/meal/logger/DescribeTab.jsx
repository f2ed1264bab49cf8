import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, Platform, Text, View } from 'react-native';
import { isEmptyDraft } from '../../../model/meals/draft.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import {
  isTooLong,
  parseMealText,
  takeInText,
  textProblem,
  typeMealText,
  useLacksRepeatedMeal,
} from '../../../viewmodel/meal/mealText.js';
import { useSendsMealText } from '../../../viewmodel/meal/onlineParse.js';
import Button from '../../common/Button.jsx';
import FieldFrame from '../../common/FieldFrame.jsx';
import FocusInput from '../../common/FocusInput.jsx';

const DescribeTab = () => {
  const { colors, surface, type } = useTheme();
  const styles = useStyles();
  const meal = useMeal();
  const navigation = useNavigation();
  const text = useMealDraft((draft) => draft.sourceText) ?? '';
  const namesNoFood = useMealDraft((draft) => draft.phraseKeys.length === 0);
  const lacksMeal = useLacksRepeatedMeal();
  const sendsText = useSendsMealText();
  const [startsEmpty] = useState(() => navigation.isFocused() && isEmptyDraft(meal.current()));
  const [focused, setFocused] = useState(false);
  // A text that is still being typed is not told off.
  const [finishedText, setFinishedText] = useState(null);
  useEffect(() => {
    // The app may have been ended between a keystroke and its reading.
    if (meal.resumed) takeInText(meal);
  }, [meal]);
  const noFood = namesNoFood && text === finishedText;
  const problem = textProblem(text) ?? (noFood ? t`This names no food. Add one, or save it as it is.` : null);
  const handleParse = async () => {
    Keyboard.dismiss();
    await parseMealText(meal);
    setFinishedText(text);
  };
  return (
    <FieldFrame
      problem={problem}
      hint={lacksMeal && t`That meal is not in your diary. Choose another meal, or type its foods.`}
    >
      <View style={[surface.input, styles.box, focused && styles.focused, problem && styles.invalid]}>
        <FocusInput
          aria-label={t`Describe your meal`}
          placeholder={t`2 eggs, toast and coffee`}
          placeholderTextColor={colors.muted}
          autoComplete="off"
          multiline
          scrollEnabled={false}
          autoFocus={startsEmpty}
          value={text}
          onChangeText={(typed) => typeMealText(meal, typed)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[type.input, styles.input]}
        />
        <View style={styles.foot}>
          <Text style={styles.note}>
            {sendsText
              ? t`When you are online, Parse also sends this text, and nothing else, to our server.`
              : t`Parsed on this device. Nothing is sent.`}
          </Text>
          <Button kind="link" title={t`Parse`} disabled={text.trim() === '' || isTooLong(text)} onPress={handleParse} />
        </View>
      </View>
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ colors, fontSize, largeText }) => ({
  box: { padding: 0 },
  focused: { borderColor: colors.active, outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.active },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    minHeight: 56,
    padding: space.m,
    paddingBottom: 0,
    textAlignVertical: 'top',
    // A phone's input grows with its text by itself. The box shows the focus.
    ...Platform.select({ web: { fieldSizing: 'content', outlineStyle: 'none' } }),
  },
  foot: {
    flexDirection: largeText ? 'column' : 'row',
    alignItems: largeText ? 'flex-start' : 'center',
    columnGap: space.m,
    paddingHorizontal: space.m,
    paddingTop: largeText ? space.s : 0,
  },
  note: {
    flex: largeText ? undefined : 1,
    maxWidth: '100%',
    paddingVertical: 6,
    fontSize: fontSize(12),
    color: colors.muted,
  },
}));

export default DescribeTab;
