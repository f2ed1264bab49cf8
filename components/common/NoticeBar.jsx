import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET, radius, space } from '../../styles/tokens.js';
import { dismissNotice, useNotice } from '../../viewmodel/common/notice.js';
import IconButton from './IconButton.jsx';
import { useSpoken } from './Problem.jsx';
import Touch from './Touch.jsx';

const NoticeBar = ({ style }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const notice = useNotice((state) => state.notice);
  useSpoken(notice?.text);
  if (!notice) return null;
  const color = notice.failure ? colors.onFill : colors.onNotice;
  const handleAction = () => {
    dismissNotice();
    return notice.action.run();
  };
  return (
    <View role={notice.failure ? 'alert' : 'status'} style={[styles.bar, notice.failure && styles.failure, style]}>
      <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} style={[styles.text, { color }]}>
        {notice.text}
      </Text>
      {notice.action && (
        <Touch onPress={handleAction} style={styles.action}>
          <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} style={[styles.actionText, { color }]}>
            {notice.action.label}
          </Text>
        </Touch>
      )}
      {notice.failure && <IconButton icon="close" label={t`Dismiss`} color={color} onPress={dismissNotice} />}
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
    backgroundColor: colors.notice,
  },
  failure: { backgroundColor: colors.danger },
  text: {
    flex: 1,
    fontSize: fontSize(14, BAR_TEXT_SCALE),
    paddingVertical: space.s,
    paddingRight: space.xs,
  },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.m },
  actionText: { fontSize: fontSize(16, BAR_TEXT_SCALE), fontWeight: '600' },
}));

export default NoticeBar;
