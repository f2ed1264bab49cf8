import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/shared.js';
import { makeStyles } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { scrollPage } from '../../viewmodel/common/appearance.js';
import { InBar } from './Button.jsx';
import PageHeader from './PageHeader.jsx';
import PageNotice from './PageNotice.jsx';
import SumKeys from './SumKeys.jsx';

/**
 * Every screen's frame: a PageHeader, where `header` may stand in for the title, content that scrolls, and a `footer`
 * that stays above the keyboard. With `scroll={false}` the content is a PageList. A `locked` page takes no taps
 * below its header.
 */
const Page = ({ title, action, header, footer, scroll = true, scrollRef, locked = false, children }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const ownRef = useRef(null);
  const scroller = scrollRef ?? ownRef;
  // Given the scroll view itself, the hook would animate in spite of reduce motion.
  useScrollToTop(useRef({ scrollToTop: () => scrollPage(scroller, 0) }));
  const { routeNames } = navigation.getState();
  // Inside the tabs, the tab bar already clears the home bar.
  const bottom = routeNames.includes('Tabs') ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <PageHeader title={title} action={action}>
        {header}
      </PageHeader>
      <SumKeys>
        <View collapsable={false} style={[layout.fill, locked && styles.locked]}>
          {scroll ? (
            <ScrollView
              ref={scroller}
              tabIndex={0}
              style={styles.scroll}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <PageNotice />
        </View>
      </SumKeys>
      <View
        style={[
          footer && styles.footer,
          locked && [styles.locked, styles.dimmed],
          { paddingBottom: bottom + (footer ? space.m : 0) },
        ]}
      >
        <InBar value>{footer}</InBar>
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  scroll: { outlineWidth: 0 },
  content: { ...layout.page, gap: space.m },
  locked: { pointerEvents: 'none' },
  dimmed: { opacity: 0.6 },
  footer: {
    paddingHorizontal: space.l,
    paddingTop: space.m,
    gap: space.s,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));

export default Page;
