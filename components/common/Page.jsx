import { useNavigation, useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, type } from '../../styles/shared.js';
import { colors, fontSize, space } from '../../styles/tokens.js';
import IconButton from './IconButton.jsx';
import PageOverlay from './PageOverlay.jsx';

/**
 * Every screen's frame: a title bar with Back and an `action`, content that scrolls, a `footer` that stays above
 * the keyboard, and the feedback button. With `scroll={false}` the content is a PageList.
 */
const Page = ({ title, action, footer, scroll = true, scrollRef, children }) => {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const { routes, routeNames } = navigation.getState();
  const canGoBack = routes[0].key !== route.key;
  // Inside the tabs, the tab bar already clears the home bar.
  const bottom = routeNames.includes('Tabs') ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View style={[{ paddingTop: insets.top }, title && styles.bar]}>
        {title && (
          <View style={[styles.titleRow, !canGoBack && styles.noBack]}>
            {canGoBack && <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
            <Text
              role="heading"
              aria-level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={[type.title, styles.title]}
            >
              {title}
            </Text>
            {action}
          </View>
        )}
      </View>
      <View style={layout.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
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
        <PageOverlay />
      </View>
      <View style={[footer && styles.footer, { paddingBottom: bottom + (footer ? space.m : 0) }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 56, paddingRight: space.l },
  noBack: { paddingLeft: space.l },
  title: { flex: 1, fontSize: fontSize(18, 1.4) },
  scroll: { outlineWidth: 0 },
  content: { ...layout.page, gap: space.m },
  footer: {
    paddingHorizontal: space.l,
    paddingTop: space.m,
    gap: space.s,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});

export default Page;
