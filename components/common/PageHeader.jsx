import { t } from '@lingui/core/macro';
import { useNavigation, useRoute } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET, space } from '../../styles/tokens.js';
import { openFeedback } from '../../viewmodel/feedback/feedbackSheet.js';
import { InBar } from './Button.jsx';
import IconButton from './IconButton.jsx';

/**
 * Back, the title, an `action`, and the feedback button in a place of its own.
 * `children` stand in for the title, which is then only spoken.
 */
const PageHeader = ({ title, action, children }) => {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const canGoBack = navigation.getState().routes[0].key !== route.key;
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={[styles.row, !canGoBack && !children && styles.noBack]}>
        {canGoBack && <IconButton icon="chevron-back" label={t`Back`} onPress={() => navigation.goBack()} />}
        <Text
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={[type.title, styles.title, children && styles.spokenOnly]}
        >
          {title}
        </Text>
        {children && <View style={layout.fill}>{children}</View>}
        <InBar value>{action}</InBar>
        <IconButton
          icon="chatbubble-ellipses-outline"
          label={t`Send feedback`}
          size={22}
          color={colors.active}
          style={styles.feedback}
          onPress={() => openFeedback(route.name)}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, fontSize, shadows }) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingLeft: space.xs, paddingRight: space.s },
  noBack: { paddingLeft: space.l },
  title: { flex: 1, fontSize: fontSize(18, BAR_TEXT_SCALE) },
  spokenOnly: { position: 'absolute', top: 0, width: 1, height: 1, overflow: 'hidden' },
  feedback: {
    marginLeft: space.s,
    borderRadius: TARGET / 2,
    backgroundColor: colors.floating,
    boxShadow: shadows.floating,
  },
}));

export default PageHeader;
