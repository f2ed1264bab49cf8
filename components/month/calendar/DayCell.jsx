import { Text, View } from 'react-native';
import { dayNumberOf } from '../../../model/diary/calendar.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { radius, statusIcons } from '../../../styles/tokens.js';
import { useToday } from '../../../viewmodel/common/today.js';
import Icon from '../../common/Icon.jsx';
import Touch from '../../common/Touch.jsx';
import { CELL } from './gridLayout.js';
import { SMALL_SCALE } from './smallType.js';

const plainLook = (colors, marked) => (marked ? { fill: colors.active, ink: colors.onFill } : { ink: colors.text });

/**
 * A date of the grid, with `children` under its number. It is filled when it is `marked`, or by a `look` of its own,
 * `{ fill, ink }`, and outlined when it is the one `viewed`.
 */
const DayCell = ({ date, status = 'open', marked, look, viewed, onOpen, children, ...props }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const { fill, ink } = look ?? plainLook(colors, marked);
  // Among marked days, a dark circle would read as one of them.
  const todayLook = marked === false ? styles.todayUnmarked : null;
  const numberLook = date === today ? todayLook : { color: ink };
  return (
    <Touch selected={viewed} disabled={date > today} onPress={() => onOpen(date)} style={styles.cell} {...props}>
      <View style={[styles.ground, { backgroundColor: fill }, viewed && styles.viewed]}>
        <View style={styles.top}>
          <Text
            maxFontSizeMultiplier={SMALL_SCALE}
            style={[styles.number, children && styles.overMark, date === today && styles.today, numberLook]}
          >
            {dayNumberOf(date)}
          </Text>
          {status !== 'open' && (
            <View testID={`${status}-icon`}>
              <Icon name={statusIcons[status]} size={12} color={fill ? ink : colors.active} />
            </View>
          )}
        </View>
        {children}
      </View>
    </Touch>
  );
};

const useStyles = makeStyles(({ colors, fontSize }) => ({
  cell: { flex: 1, padding: CELL.inset, userSelect: 'none' },
  ground: { flex: 1, justifyContent: 'center', borderRadius: radius.control },
  viewed: { outlineWidth: CELL.inset, outlineStyle: 'solid', outlineColor: colors.active },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1, height: CELL.number },
  number: { fontSize: fontSize(15, SMALL_SCALE), textAlign: 'center' },
  overMark: { fontSize: fontSize(13, SMALL_SCALE) },
  today: {
    minWidth: CELL.number,
    paddingHorizontal: 2,
    borderRadius: CELL.number / 2,
    borderWidth: 1,
    borderColor: colors.card,
    overflow: 'hidden',
    backgroundColor: colors.active,
    color: colors.onFill,
    fontWeight: '600',
  },
  todayUnmarked: { borderColor: colors.active, backgroundColor: colors.card, color: colors.text },
}));

export default DayCell;
