import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { TARGET, radius, space } from '../../styles/tokens.js';
import { dismissNotice, useNotice } from '../../viewmodel/common/notice.js';
import IconButton from './IconButton.jsx';
import { useSpoken } from './Problem.jsx';
import Touch from './Touch.jsx';

// It lies over the page, so its text grows less than the page's.
const MAX_SCALE = 1.3;

const NoticeBar = ({ style }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const notice = useNotice((state) => state.notice);
  useSpoken(notice?.text);
  if (!notice) return null;
  const handleAction = () => {
    dismissNotice();
    return notice.action.run();
  };
  return (
    <View role={notice.failure ? 'alert' : 'status'} style={[styles.bar, notice.failure && styles.failure, style]}>
      <Text maxFontSizeMultiplier={MAX_SCALE} style={styles.text}>
        {notice.text}
      </Text>
      {notice.action && (
        <Touch onPress={handleAction} style={styles.action}>
          <Text maxFontSizeMultiplier={MAX_SCALE} style={styles.actionText}>
            {notice.action.label}
          </Text>
        </Touch>
      )}
      {notice.failure && <IconButton icon="close" label="Dismiss" color={colors.onFill} onPress={dismissNotice} />}
    </View>
  );
};

const useStyles = makeStyles(({ colors, fontSize }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.active,
  },
  failure: { backgroundColor: colors.danger },
  text: {
    flex: 1,
    fontSize: fontSize(14, MAX_SCALE),
    paddingVertical: space.s,
    paddingRight: space.xs,
    color: colors.onFill,
  },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.m },
  actionText: { fontSize: fontSize(16, MAX_SCALE), fontWeight: '600', color: colors.onFill },
}));

export default NoticeBar;
