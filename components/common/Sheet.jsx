import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type } from '../../styles/shared.js';
import { colors, fontSize, space } from '../../styles/tokens.js';
import { countSheet, retireNotice } from '../../viewmodel/common/notice.js';
import { isSecondTap } from './doubleTap.js';
import IconButton from './IconButton.jsx';
import NoticeBar from './NoticeBar.jsx';
import SheetModal from './SheetModal.jsx';

/** Open while it is mounted. The content scrolls, and `footer` stays above the keyboard. */
const Sheet = ({ title, subtitle, onClose, footer, children }) => {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    retireNotice();
    countSheet(1);
    return () => countSheet(-1);
  }, []);
  return (
    <SheetModal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => isSecondTap(event) || onClose()}
          style={[styles.outside, { minHeight: insets.top + space.xl }]}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.l }]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} maxFontSizeMultiplier={1.4} style={[type.title, styles.title]}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            style={styles.scroll}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {subtitle ? <Text style={type.muted}>{subtitle}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.footer}>
            <NoticeBar />
            {footer}
          </View>
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingTop: space.m,
  },
  title: { flex: 1, fontSize: fontSize(18, 1.4) },
  scroll: { flexGrow: 0, outlineWidth: 0 },
  content: { paddingHorizontal: space.l, paddingBottom: space.s, gap: space.m },
  footer: { paddingHorizontal: space.l, paddingTop: space.xs, gap: space.s },
});

export default Sheet;
