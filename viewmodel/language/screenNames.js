import { t } from '@lingui/core/macro';

/** What a route is called on its tab, and in feedback about it. */
export const screenName = (route) =>
  ({
    Home: t`Home`,
    Insights: t`Insights`,
    Journal: t`Journal`,
    Library: t`Library`,
    Settings: t`Settings`,
    Day: t`Day`,
    Month: t`Month`,
    FindDays: t`Find days`,
    Article: t`Article`,
    Browser: t`Browser`,
    Language: t`Language`,
    Backup: t`Backup`,
    Spreadsheet: t`Spreadsheet`,
    Credits: t`Credits`,
    OwnFoods: t`Own foods`,
    OwnFood: t`Own food`,
    RememberedLinks: t`Remembered links`,
    MealLogger: t`Meal logger`,
    MealItem: t`Meal item`,
    PastMeals: t`Past meals`,
    Recipes: t`Recipes`,
    Recipe: t`Recipe`,
    RecipeEditor: t`Recipe editor`,
    Water: t`Water`,
    Activity: t`Activity`,
    Sleep: t`Sleep`,
    Steps: t`Steps`,
    Mood: t`Mood`,
  })[route];
