import { useIsFocused, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { colors, space } from '../../styles/tokens.js';
import { openFeedback } from '../../viewmodel/feedback/feedbackSheet.js';
import { useNotice } from '../../viewmodel/common/notice.js';
import IconButton from './IconButton.jsx';
import NoticeBar from './NoticeBar.jsx';

/** What floats over every page: the notice and the feedback button. */
const PageOverlay = () => {
  const { name } = useRoute();
  const inFront = useIsFocused();
  const covered = useNotice((state) => state.openSheets > 0);
  return (
    <View style={styles.overlay}>
      {inFront && !covered && <NoticeBar style={layout.fill} />}
      <IconButton
        icon="chatbubble-ellipses-outline"
        label="Send feedback"
        color={colors.active}
        style={styles.feedback}
        onPress={() => openFeedback(name)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.l,
    right: space.m,
    bottom: space.m,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  feedback: {
    width: 48,
    height: 48,
    borderRadius: 24,
    backgroundColor: colors.card,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.22)',
  },
});

export default PageOverlay;
