import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { BAR_TEXT_SCALE, space } from '../../styles/tokens.js';
import { countSheet, retireNotice } from '../../viewmodel/common/notice.js';
import { InBar } from './Button.jsx';
import { isSecondTap } from './doubleTap.js';
import IconButton from './IconButton.jsx';
import NoticeBar from './NoticeBar.jsx';
import SheetModal from './SheetModal.jsx';
import SumKeys from './SumKeys.jsx';
import { useSheetMotion } from './useSheetMotion.js';

/**
 * Open while it is mounted. The content scrolls, and `footer` stays above the keyboard.
 * It closes by its cross, Back, a tap outside or a drag on its title, unless it is `locked`.
 */
const Sheet = ({ title, subtitle, onClose, locked = false, footer, children }) => {
  const { type } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { drop, dim, drag, close, leaving } = useSheetMotion(onClose, locked);
  useEffect(() => {
    retireNotice();
    countSheet(1);
    return () => countSheet(-1);
  }, []);
  return (
    <SheetModal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={close}>
      <GestureHandlerRootView style={layout.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: dim }]} />
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={layout.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={(event) => isSecondTap(event) || close()}
            style={[styles.outside, { minHeight: insets.top + space.xl }]}
          />
          <Animated.View
            style={[
              styles.sheet,
              leaving && styles.leaving,
              { paddingBottom: insets.bottom + space.l, transform: [{ translateY: drop }] },
            ]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text
                  role="heading"
                  aria-level={2}
                  maxFontSizeMultiplier={BAR_TEXT_SCALE}
                  style={[type.title, styles.title]}
                >
                  {title}
                </Text>
                <IconButton icon="close" label={t`Close`} onPress={close} />
              </View>
            </GestureDetector>
            <SumKeys>
              <ScrollView
                tabIndex={0}
                style={styles.scroll}
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
              >
                {subtitle ? <Text style={type.muted}>{subtitle}</Text> : null}
                <InBar value={false}>{children}</InBar>
              </ScrollView>
              <View style={styles.footer}>
                <NoticeBar />
                <InBar value>{footer}</InBar>
              </View>
            </SumKeys>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </SheetModal>
  );
};

const useStyles = makeStyles(({ colors, fontSize }) => ({
  scrim: { backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.card },
  leaving: { pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -8,
    borderRadius: 2,
    backgroundColor: colors.fieldLine,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingTop: space.m,
  },
  title: { flex: 1, fontSize: fontSize(18, BAR_TEXT_SCALE) },
  scroll: { flexGrow: 0, outlineWidth: 0 },
  content: { paddingHorizontal: space.l, paddingBottom: space.s, gap: space.m },
  footer: { paddingHorizontal: space.l, paddingTop: space.xs, gap: space.s },
}));

export default Sheet;
