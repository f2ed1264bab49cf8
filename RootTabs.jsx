import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { enableScreens, screensEnabled } from 'react-native-screens';
import QuestionHost from './components/common/QuestionHost.jsx';
import ScreenBoundary from './components/common/ScreenBoundary.jsx';
import TabBar from './components/common/TabBar.jsx';
import ThemeProvider from './components/common/ThemeProvider.jsx';
import FeedbackHost from './components/feedback/FeedbackHost.jsx';
import { OVER_TABS, TABS, loadScreensSoon } from './components/screens.js';
import { layout } from './styles/shared.js';
import { useTheme } from './styles/theme.js';
import { useReducedMotion } from './viewmodel/common/appearance.js';
import { useDiaryNumber } from './viewmodel/common/diary.js';
import { retireNotice } from './viewmodel/common/notice.js';
import { navigationRef } from './viewmodel/common/routes.js';
import { useFollowedLanguage } from './viewmodel/language/choice.js';
import { useSettings } from './viewmodel/settings/settings.js';

// Off in a browser, which would then keep laying out the tabs that are not in front.
if (!screensEnabled()) enableScreens();

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const navigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.action,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.danger,
  },
});

// iOS 26 would take any swipe to the right for Back, also one to the day or month before.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const guarded = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

const NewTask = ({ children }) => {
  useEffect(retireNotice, []);
  return guarded({ children });
};

const asNewTask = ({ children }) => <NewTask>{children}</NewTask>;

// A screen behind another keeps what it showed, which must not outlive a restore or an erase in Settings.
const OfOneDiary = ({ children }) => <ScreenBoundary key={useDiaryNumber()}>{children}</ScreenBoundary>;

const ofOneDiary = ({ children }) => <OfOneDiary>{children}</OfOneDiary>;

const Screens = ({ screens, ...options }) => (
  <Stack.Navigator
    screenOptions={{ ...STACK_OPTIONS, animation: useReducedMotion() ? 'none' : 'default' }}
    screenLayout={guarded}
    {...options}
  >
    {Object.entries(screens).map(([name, load]) => (
      <Stack.Screen key={name} name={name} getComponent={load} />
    ))}
  </Stack.Navigator>
);

const tabBar = ({ state, navigation }) => <TabBar tabs={TABS} current={state.index} navigation={navigation} />;

const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={tabBar}>
    {Object.entries(TABS).map(([tab, { screens }]) => (
      <Tab.Screen key={tab} name={`${tab}Tab`}>
        {() => <Screens screens={screens} screenLayout={tab === 'Settings' ? guarded : ofOneDiary} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);

/** Opens on the tabs of the one that it replaces. A logger closes, and its draft waits under Unfinished. */
const Navigation = () => {
  const theme = useTheme();
  useEffect(() => loadScreensSoon(theme), [theme]);
  const [initialState] = useState(() =>
    navigationRef.isReady() ? { routes: navigationRef.getRootState().routes.slice(0, 1) } : undefined,
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={navigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Screens id="Root" screens={{ Tabs: () => Tabs, ...OVER_TABS }} screenLayout={asNewTask} />
    </NavigationContainer>
  );
};

// React Compiler remembers text, so another language needs new screens.
const RootTabs = () => (
  <GestureHandlerRootView style={layout.fill}>
    <ThemeProvider choice={useSettings((settings) => settings.theme)}>
      <Navigation key={useFollowedLanguage()} />
      <FeedbackHost />
      <QuestionHost />
    </ThemeProvider>
  </GestureHandlerRootView>
);

export default RootTabs;
