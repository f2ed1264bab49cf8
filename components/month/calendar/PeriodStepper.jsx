import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { layout } from '../../../styles/shared.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import Button, { InBar } from '../../common/Button.jsx';
import IconButton from '../../common/IconButton.jsx';
import Stepper from '../../common/Stepper.jsx';

// The longest name must stay on one line beside the arrows, or the grid would move.
const MAX_SCALE = 1.1;

export const PeriodName = ({ small, children }) => {
  const { type } = useTheme();
  const styles = useStyles();
  return (
    <Text
      aria-live="polite"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_SCALE}
      style={[type.figure, layout.shrink, small ? styles.small : styles.name]}
    >
      {children}
    </Text>
  );
};

const MOST_LETTERS = 5;

/** An icon where the word, such as “Aujourd’hui”, would take the name's room. */
const TodayLink = ({ onPress }) => {
  const { colors } = useTheme();
  const title = t`Today`;
  return title.length > MOST_LETTERS ? (
    <IconButton icon="today-outline" label={title} color={colors.action} onPress={onPress} />
  ) : (
    <Button kind="link" title={title} onPress={onPress} />
  );
};

/** Arrows around a month's or year's name. With `onToday` they follow the name and a Today link. */
const PeriodStepper = ({ unit, onStep, onToday, children }) => {
  const styles = useStyles();
  return (
    <Stepper unit={unit} onStep={onStep} arrowsAtEnd={onToday != null}>
      <View style={[layout.row, layout.shrink, onToday && styles.spread]}>
        {children}
        <InBar value>{onToday && <TodayLink onPress={onToday} />}</InBar>
      </View>
    </Stepper>
  );
};

const useStyles = makeStyles(({ fontSize }) => ({
  spread: { alignSelf: 'stretch', justifyContent: 'space-between', paddingHorizontal: space.xs },
  name: { fontSize: fontSize(20, MAX_SCALE) },
  small: { fontSize: fontSize(17, MAX_SCALE) },
}));

export default PeriodStepper;
