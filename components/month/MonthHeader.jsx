import { useState } from 'react';
import { Text, View } from 'react-native';
import { formatMonth } from '../../model/diary/calendar.js';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { TARGET, space } from '../../styles/tokens.js';
import Icon from '../common/Icon.jsx';
import Stepper from '../common/Stepper.jsx';
import Touch from '../common/Touch.jsx';
import MonthPicker from './calendar/MonthPicker.jsx';

// The longest name must stay on one line between the arrows, or the grid would move.
const MAX_SCALE = 1.1;

const MonthHeader = ({ month, onStep, onShow, children }) => {
  const { type } = useTheme();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const name = formatMonth(month);
  const handlePick = (picked) => {
    setPicking(false);
    onShow(picked);
  };
  return (
    <View style={styles.header}>
      <Stepper unit="month" onStep={onStep}>
        <Touch label={`${name}, choose a month`} onPress={() => setPicking(true)} style={[layout.row, styles.name]}>
          <Text
            aria-live="polite"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SCALE}
            style={[type.figure, layout.shrink, styles.title]}
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Touch>
      </Stepper>
      {children}
      {picking && <MonthPicker month={month} onPick={handlePick} onClose={() => setPicking(false)} />}
    </View>
  );
};

const useStyles = makeStyles(({ fontSize }) => ({
  header: { marginTop: -space.s, gap: space.xs },
  name: { minHeight: TARGET, maxWidth: '100%', gap: space.xs },
  title: { fontSize: fontSize(20, MAX_SCALE) },
}));

export default MonthHeader;
