import { prepareStyles } from '../styles/theme.js';

// Every route. A screen's code loads when it is first asked for, so that Home waits for no other.

const DAY_SCREENS = {
  Day: () => require('./day/DayScreen.jsx').default,
  Month: () => require('./month/MonthScreen.jsx').default,
  FindDays: () => require('./find/FindDaysScreen.jsx').default,
  Spreadsheet: () => require('./spreadsheet/SpreadsheetScreen.jsx').default,
};

/** A tab opens on its first screen. */
export const TABS = {
  Home: { icon: 'home', screens: { Home: () => require('./home/HomeScreen.jsx').default, ...DAY_SCREENS } },
  Insights: {
    icon: 'stats-chart',
    screens: { Insights: () => require('./insights/InsightsScreen.jsx').default, ...DAY_SCREENS },
  },
  Journal: { icon: 'book', screens: { Journal: () => require('./journal/JournalScreen.jsx').default, ...DAY_SCREENS } },
  Library: {
    icon: 'library',
    screens: {
      Library: () => require('./library/LibraryScreen.jsx').default,
      Article: () => require('./library/ArticleScreen.jsx').default,
    },
  },
  Settings: {
    icon: 'settings',
    screens: {
      Settings: () => require('./settings/SettingsScreen.jsx').default,
      Language: () => require('./settings/LanguageScreen.jsx').default,
      Backup: () => require('./settings/BackupScreen.jsx').default,
      Spreadsheet: () => require('./spreadsheet/SpreadsheetScreen.jsx').default,
      Credits: () => require('./settings/CreditsScreen.jsx').default,
      OwnFoods: () => require('./meal/personal/OwnFoodsScreen.jsx').default,
      RememberedLinks: () => require('./meal/personal/RememberedLinksScreen.jsx').default,
    },
  },
};

/** These open over the tabs. */
export const OVER_TABS = {
  MealLogger: () => require('./meal/logger/MealLoggerScreen.jsx').default,
  MealItem: () => require('./meal/item/MealItemScreen.jsx').default,
  OwnFood: () => require('./meal/personal/OwnFoodScreen.jsx').default,
  PastMeals: () => require('./recipes/PastMealsScreen.jsx').default,
  Recipes: () => require('./recipes/RecipesScreen.jsx').default,
  Recipe: () => require('./recipes/RecipeScreen.jsx').default,
  RecipeEditor: () => require('./recipes/RecipeEditorScreen.jsx').default,
  Water: () => require('./loggers/WaterScreen.jsx').default,
  Activity: () => require('./loggers/ActivityScreen.jsx').default,
  Sleep: () => require('./loggers/SleepScreen.jsx').default,
  Steps: () => require('./loggers/StepsScreen.jsx').default,
  Mood: () => require('./mood/MoodScreen.jsx').default,
  Browser: () => require('./library/BrowserScreen.jsx').default,
};

export const SCREEN_LOADERS = [OVER_TABS, ...Object.values(TABS).map((tab) => tab.screens)].flatMap(Object.values);

const LOAD_AFTER_MS = 200;

/** Loads the other screens and their styles one at a time, so that no tap has to. Gives the function that stops. */
export const loadScreensSoon = (theme) => {
  const waiting = [...SCREEN_LOADERS];
  let timer;
  const loadNext = () => {
    waiting.shift()();
    prepareStyles(theme);
    if (waiting.length > 0) timer = setTimeout(loadNext);
  };
  timer = setTimeout(loadNext, LOAD_AFTER_MS);
  return () => clearTimeout(timer);
};
