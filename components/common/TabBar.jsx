import { memo, useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { screenName } from '../../viewmodel/language/screenNames.js';
import Icon from './Icon.jsx';
import Touch from './Touch.jsx';

const ON_IOS = Platform.OS === 'ios';
// So that “Bibliothèque” fits a fifth of the narrowest phone.
const NARROW_BELOW = 360;

const useKeyboardShown = () => {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(ON_IOS ? 'keyboardWillShow' : 'keyboardDidShow', () => setShown(true)),
      Keyboard.addListener(ON_IOS ? 'keyboardWillHide' : 'keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
};

const TabButton = ({ tab, icon, selected, onPress }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const title = screenName(tab);
  return (
    <Touch
      // VoiceOver does not announce React Native's tab role.
      role={ON_IOS ? 'button' : 'tab'}
      label={title}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      style={styles.tab}
      onPress={onPress}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={24} color={selected ? colors.active : colors.muted} />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.title, width < NARROW_BELOW && styles.narrow, selected && styles.selected]}
      >
        {title}
      </Text>
    </Touch>
  );
};

/** In place of React Navigation's bar, which has twice the views and is drawn again at each move within a tab. */
const TabBar = ({ tabs, current, navigation }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const open = (index) => {
    const { key, name } = navigation.getState().routes[index];
    // The tab that is open already hears this, and goes back to its start.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== current) navigation.navigate(name);
  };
  if (useKeyboardShown()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {Object.entries(tabs).map(([tab, { icon }], index) => (
        <TabButton key={tab} tab={tab} icon={icon} selected={index === current} onPress={() => open(index)} />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  title: { fontSize: 12, fontWeight: '500', color: colors.muted },
  narrow: { fontSize: 10 },
  selected: { color: colors.active },
}));

export default memo(TabBar);
