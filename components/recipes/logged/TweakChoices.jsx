import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { changeWords } from '../../../viewmodel/recipes/tweakWords.js';
import ToggleRow from '../../common/ToggleRow.jsx';

const ChangeRow = ({ change, ...props }) => {
  const { categoryColors, colors, type } = useTheme();
  const { what, amounts, spoken } = changeWords(change, useFormat());
  const marks = { added: ['+', categoryColors.activity], removed: ['−', colors.danger] };
  const [sign, color] = marks[change.kind] ?? ['~', colors.action];
  return (
    <ToggleRow
      start={<Text style={[type.strong, styles.sign, { color }]}>{sign}</Text>}
      title={what}
      detail={amounts}
      label={spoken}
      {...props}
    />
  );
};

/** A tick for each change to the recipe, and under those for each food beside it. */
const TweakChoices = ({ choices, ticked, onToggle }) => {
  const { type } = useTheme();
  const rowsOf = (changes) =>
    changes.map((change, place) => (
      <ChangeRow
        key={place}
        change={change}
        divided={place > 0}
        value={ticked.includes(change)}
        onChange={() => onToggle(change)}
      />
    ));
  const sides = choices.filter(({ isSide }) => isSide);
  return (
    <>
      {sides.length < choices.length && <View>{rowsOf(choices.filter(({ isSide }) => !isSide))}</View>}
      {sides.length > 0 && (
        <View>
          <Text style={type.muted}>{t`Also in this meal. Tick what belongs in the recipe.`}</Text>
          {rowsOf(sides)}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({ sign: { minWidth: 16 } });

export default TweakChoices;
