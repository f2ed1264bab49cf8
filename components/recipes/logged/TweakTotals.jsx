import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { summariseItems } from '../../../model/meals/figures.js';
import { gradeLabel } from '../../../viewmodel/foods/gradeWords.js';
import { ingredientsWith } from '../../../model/recipes/tweaks.js';
import { layout } from '../../../styles/shared.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { radius, space } from '../../../styles/tokens.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import GradeBadge from '../../common/GradeBadge.jsx';

/** The energy and grade of the amount eaten, without the changes and with them. */
const TweakTotals = ({ item, changes }) => {
  const { type } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const [before, after] = [[], changes].map((applied) => summariseItems(ingredientsWith(item, applied)));
  const [gradeBefore, gradeAfter] = [gradeLabel(before.grade), gradeLabel(after.grade)];
  return (
    <View style={[layout.spread, styles.totals]}>
      {format.showsEnergy ? (
        <Text style={type.body}>
          {format.energyNumberOf(before)} → <Text style={type.strong}>{format.energyOf(after)}</Text>
        </Text>
      ) : (
        <Text style={type.body}>{t`Grade`}</Text>
      )}
      <View accessible role="img" aria-label={t`Grade before: ${gradeBefore}, after: ${gradeAfter}`} style={layout.row}>
        <GradeBadge grade={before.grade} />
        <Text style={type.body}>→</Text>
        <GradeBadge grade={after.grade} />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  totals: { padding: space.m, borderRadius: radius.control, backgroundColor: colors.well },
}));

export default TweakTotals;
