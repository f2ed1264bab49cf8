import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { type } from '../../styles/shared.js';
import { TARGET, colors, radius, space } from '../../styles/tokens.js';
import { dismissNotice, useNotice } from '../../viewmodel/notice.js';
import IconButton from './IconButton.jsx';
import Touch from './Touch.jsx';

const NoticeBar = ({ style }) => {
  const notice = useNotice((state) => state.notice);
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);
  if (!notice) return null;
  const handleAction = () => {
    dismissNotice();
    return notice.action.run();
  };
  return (
    <View role={notice.failure ? 'alert' : 'status'} style={[styles.bar, notice.failure && styles.failure, style]}>
      <Text style={[type.muted, styles.text]}>{notice.text}</Text>
      {notice.action && (
        <Touch onPress={handleAction} style={styles.action}>
          <Text style={[type.strong, styles.ink]}>{notice.action.label}</Text>
        </Touch>
      )}
      {notice.failure && <IconButton icon="close" label="Dismiss" color={colors.onDark} onPress={dismissNotice} />}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.active,
  },
  failure: { backgroundColor: colors.danger },
  text: { flex: 1, paddingVertical: space.s, paddingRight: space.xs, color: colors.onDark },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.m },
  ink: { color: colors.onDark },
});

export default NoticeBar;
