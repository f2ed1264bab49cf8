import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens, screensEnabled } from 'react-native-screens';
import Icon from './components/common/Icon.jsx';
import QuestionHost from './components/common/QuestionHost.jsx';
import ScreenBoundary from './components/common/ScreenBoundary.jsx';
import Touch from './components/common/Touch.jsx';
import DayScreen from './components/day/DayScreen.jsx';
import FeedbackHost from './components/feedback/FeedbackHost.jsx';
import FindDaysScreen from './components/find/FindDaysScreen.jsx';
import HomeScreen from './components/home/HomeScreen.jsx';
import InsightsScreen from './components/insights/InsightsScreen.jsx';
import JournalScreen from './components/journal/JournalScreen.jsx';
import ArticleScreen from './components/library/ArticleScreen.jsx';
import BrowserScreen from './components/library/BrowserScreen.jsx';
import LibraryScreen from './components/library/LibraryScreen.jsx';
import ActivityScreen from './components/loggers/ActivityScreen.jsx';
import SleepScreen from './components/loggers/SleepScreen.jsx';
import StepsScreen from './components/loggers/StepsScreen.jsx';
import WaterScreen from './components/loggers/WaterScreen.jsx';
import MealItemScreen from './components/meal/item/MealItemScreen.jsx';
import MealLoggerScreen from './components/meal/logger/MealLoggerScreen.jsx';
import OwnFoodScreen from './components/meal/personal/OwnFoodScreen.jsx';
import OwnFoodsScreen from './components/meal/personal/OwnFoodsScreen.jsx';
import RememberedLinksScreen from './components/meal/personal/RememberedLinksScreen.jsx';
import MonthScreen from './components/month/MonthScreen.jsx';
import MoodScreen from './components/mood/MoodScreen.jsx';
import PastMealsScreen from './components/recipes/PastMealsScreen.jsx';
import RecipeEditorScreen from './components/recipes/RecipeEditorScreen.jsx';
import RecipeScreen from './components/recipes/RecipeScreen.jsx';
import RecipesScreen from './components/recipes/RecipesScreen.jsx';
import BackupScreen from './components/settings/BackupScreen.jsx';
import CreditsScreen from './components/settings/CreditsScreen.jsx';
import LanguageScreen from './components/settings/LanguageScreen.jsx';
import SettingsScreen from './components/settings/SettingsScreen.jsx';
import SpreadsheetScreen from './components/spreadsheet/SpreadsheetScreen.jsx';
import { useTheme } from './styles/theme.js';
import { useReducedMotion } from './viewmodel/common/appearance.js';
import { retireNotice } from './viewmodel/common/notice.js';
import { useFollowedLanguage } from './viewmodel/language/choice.js';
import { screenName } from './viewmodel/language/screenNames.js';

// Off in a browser, which would then keep laying out the tabs that are not in front.
if (!screensEnabled()) enableScreens();

const DAY_SCREENS = { Day: DayScreen, Month: MonthScreen, FindDays: FindDaysScreen, Spreadsheet: SpreadsheetScreen };

/** A tab opens on its first screen. */
export const TABS = {
  Home: { icon: 'home', screens: { Home: HomeScreen, ...DAY_SCREENS } },
  Insights: { icon: 'stats-chart', screens: { Insights: InsightsScreen, ...DAY_SCREENS } },
  Journal: { icon: 'book', screens: { Journal: JournalScreen, ...DAY_SCREENS } },
  Library: { icon: 'library', screens: { Library: LibraryScreen, Article: ArticleScreen } },
  Settings: {
    icon: 'settings',
    screens: {
      Settings: SettingsScreen,
      Language: LanguageScreen,
      Backup: BackupScreen,
      Spreadsheet: SpreadsheetScreen,
      Credits: CreditsScreen,
      OwnFoods: OwnFoodsScreen,
      RememberedLinks: RememberedLinksScreen,
    },
  },
};

/** These open over the tabs. */
export const OVER_TABS = {
  MealLogger: MealLoggerScreen,
  MealItem: MealItemScreen,
  OwnFood: OwnFoodScreen,
  PastMeals: PastMealsScreen,
  Recipes: RecipesScreen,
  Recipe: RecipeScreen,
  RecipeEditor: RecipeEditorScreen,
  Water: WaterScreen,
  Activity: ActivityScreen,
  Sleep: SleepScreen,
  Steps: StepsScreen,
  Mood: MoodScreen,
  Browser: BrowserScreen,
};

export const navigationRef = createNavigationContainerRef();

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

const TAB_BAR_HEIGHT = 56;
// So that “Bibliothèque” fits a fifth of the narrowest phone.
const WHOLE_WIDTH = { paddingHorizontal: 0 };
const NARROW_BELOW = 360;
// iOS 26 would take any swipe to the right for Back, also one to the day or month before.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const guarded = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

const NewTask = ({ children }) => {
  useEffect(retireNotice, []);
  return guarded({ children });
};

const asNewTask = ({ children }) => <NewTask>{children}</NewTask>;

const Screens = ({ screens, ...options }) => (
  <Stack.Navigator
    screenOptions={{ ...STACK_OPTIONS, animation: useReducedMotion() ? 'none' : 'default' }}
    screenLayout={guarded}
    {...options}
  >
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

// A tap that closes a logger must not go on to the tab that comes to lie under it.
const tabButton = ({ href, hoverEffect, pressOpacity, style, ...props }) => (
  <Touch style={[style, WHOLE_WIDTH]} {...props} />
);

const Tabs = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const options = {
    headerShown: false,
    tabBarButton: tabButton,
    tabBarHideOnKeyboard: true,
    tabBarAllowFontScaling: false,
    tabBarActiveTintColor: colors.active,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: { fontSize: width < NARROW_BELOW ? 10 : 12 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
  return (
    <Tab.Navigator screenOptions={options}>
      {Object.entries(TABS).map(([tab, { icon, screens }]) => (
        <Tab.Screen
          key={tab}
          name={`${tab}Tab`}
          options={{
            title: screenName(tab),
            tabBarAccessibilityLabel: screenName(tab),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        >
          {() => <Screens screens={screens} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

/** Opens on the tabs of the one that it replaces. A logger closes, and its draft waits under Unfinished. */
const Navigation = () => {
  const [initialState] = useState(() =>
    navigationRef.isReady() ? { routes: navigationRef.getRootState().routes.slice(0, 1) } : undefined,
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={navigationTheme(useTheme())}
      documentTitle={{ enabled: false }}
    >
      <Screens id="Root" screens={{ Tabs, ...OVER_TABS }} screenLayout={asNewTask} />
    </NavigationContainer>
  );
};

// React Compiler remembers text, so another language needs new screens.
const RootTabs = () => (
  <>
    <Navigation key={useFollowedLanguage()} />
    <FeedbackHost />
    <QuestionHost />
  </>
);

export default RootTabs;
