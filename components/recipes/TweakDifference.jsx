import { StyleSheet, Text, View } from 'react-native';
import { changeWords } from '../../model/meals/recipeDifference.js';
import { gradeLabel } from '../../model/nutrition/mealGrade.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
import GradeBadge from '../common/GradeBadge.jsx';

const CHANGED = { sign: '~', said: 'Changed' };
const MARKS = {
  added: { sign: '+', said: 'Added' },
  removed: { sign: '−', said: 'Removed' },
  swapped: { ...CHANGED, said: 'Swapped' },
};

const TweakDifference = ({ changes, before, after }) => {
  const { categoryColors, colors, surface, type } = useTheme();
  const format = useFormat();
  return (
    <View>
      {changes.map((change, index) => {
        const { what, amounts } = changeWords(change, format.energy);
        const { sign, said } = MARKS[change.kind] ?? CHANGED;
        const color = { added: categoryColors.activity, removed: colors.danger }[change.kind] ?? colors.action;
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${said}: ${[what, amounts].filter(Boolean).join(', ')}`}
            style={[styles.row, index > 0 && surface.divided]}
          >
            <Text style={[type.strong, styles.sign, { color }]}>{sign}</Text>
            <View style={[layout.spread, layout.fill]}>
              <Text style={[type.body, layout.shrink]}>{what}</Text>
              <Text style={type.muted}>{amounts}</Text>
            </View>
          </View>
        );
      })}
      <View style={[layout.spread, styles.totals]}>
        {format.showsEnergy ? (
          <Text style={type.body}>
            {format.energyNumber(before.kcal)} → <Text style={type.strong}>{format.energy(after.kcal)}</Text>
          </Text>
        ) : (
          <Text style={type.body}>Grade</Text>
        )}
        <View
          accessible
          role="img"
          aria-label={`Grade before: ${gradeLabel(before.grade)}, after: ${gradeLabel(after.grade)}`}
          style={layout.row}
        >
          <GradeBadge grade={before.grade} />
          <Text style={type.body}>→</Text>
          <GradeBadge grade={after.grade} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.m },
  sign: { minWidth: 16 },
  totals: { paddingTop: space.xs },
});

export default TweakDifference;
