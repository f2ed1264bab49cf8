import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import ProgressBar from 'react-native-progress/Bar';
import { formatNumber } from '../../model/basics/format.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { stepsText } from '../../viewmodel/language/phrases.js';
import IconCircle from '../common/IconCircle.jsx';
import TileTouch from '../day/TileTouch.jsx';

const StepsTile = ({ face, date, steps, goal }) => {
  const { categoryColors, colors, surface, type } = useTheme();
  const stepGoal = formatNumber(goal);
  return (
    <TileTouch face={face} date={date} style={[surface.card, styles.tile]}>
      <IconCircle category="steps" />
      <View style={styles.words}>
        <View style={layout.spread}>
          <Text style={type.strong}>{steps == null ? t`Steps` : stepsText(steps)}</Text>
          {goal != null && <Text style={type.muted}>{steps == null ? t`Goal ${stepGoal}` : t`of ${stepGoal}`}</Text>}
        </View>
        {goal != null && (
          <ProgressBar
            progress={Math.min((steps ?? 0) / goal, 1)}
            animated={false}
            width={null}
            borderWidth={0}
            color={categoryColors.steps}
            unfilledColor={colors.line}
          />
        )}
      </View>
    </TileTouch>
  );
};

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m, minHeight: 66 },
  words: { flex: 1, gap: space.s },
});

export default StepsTile;
