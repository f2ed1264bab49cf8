import { control, field, hold, openTab, sheetAtRest, tap, tapOn } from './actions.js';

const tapFirst = (page, name) => tapOn(control(page, name).first());

const meal = async (page, show) => {
  await show('meal-logger-empty', /^Meals, /, 'Parse');
  await field(page, 'Describe your meal').fill('2 eggs, toast and coffee, sandwich, grandma’s zorblat');
  await show('meal-logger', 'Parse', 'Relink Eggs');
  await show('relink', 'Relink Eggs', /^Link to /, 'Close');
  await show('why-meal', /^Meal grade/, 'Close', 'Close');
  await show('item', /^Sandwich, /, 'Halve');
  await show('why-food', /Why\?$/, 'Close', 'Close');
  await show('combine', 'Combine', 'Combine these', 'Close');
  await show('split', 'Split', 'Split into these');
  await show('item-split', 'Split into these', 'Undo split', 'Done');
  await tap(page, 'Quick add', 'tab');
  await show('quick-add', 'More', 'Per portion');
  await tap(page, 'Search', 'tab');
  await show('search', 'Dutch', /^Add /);
  await show('save-recipe', 'Save as a recipe', 'Close');
  await field(page, 'Name').fill('Big breakfast');
  await tap(page.getByRole('dialog'), 'Save as a recipe');
  await show('recipe-row', /^Big breakfast, /, 'Add an ingredient');
  await show('add-ingredient', 'Add an ingredient', 'Close', 'Close');
  await show('recipe-amount', /^Amount of Big breakfast/, 'Done', 'Done');
  await tap(page, /^Big breakfast, /);
  await tapFirst(page, /^Add /);
  await tap(page, 'Save tweak');
  await tap(page, /^Added: /, 'checkbox');
  await show('tweak-difference', null, 'Save as a variant', 'Save as a variant');
  await show('past-meals', 'Past meals', /^Use recipe/);
  await show('recipes', 'All recipes', 'Open Big breakfast', 'Back');
  await show('recipe', 'Open Big breakfast', 'Use in a meal');
  await show('recipe-editor', 'Edit or rename', 'Save recipe', 'Back');
  for (const name of ['Back', 'Back']) await tap(page, name);
  await show('day', 'Save meal', /^Log again, /, 'Back');
};

const severalMeals = async (page, show) => {
  await tap(page, /^Meals, /);
  await field(page, 'Describe your meal').fill('breakfast porridge, chic. lunch 2kg rice, xqzzer. dinner lasagne');
  await show('several-meals', 'Parse', 'Not a food: Xqzzer');
  await show('not-counted', 'Not a food: Xqzzer', /^Porridge, /, /^Porridge, /);
  await show('move', 'Move', 'Close', 'Close');
  await tap(page, 'Done');
  await show('meal-time', /^Lunch, .*change the meal or time/, 'Snack', 'Back');
  await show('home-unfinished', null, /^Meals, /);
};

const loggers = async (page, show) => {
  await show('water', /^Water, /, /^Add a glass/, 'Back');
  for (let glass = 0; glass < 2; glass++) await tap(page, /^Add a glass of water/);
  await tap(page, /open Day view/);
  await show('day-water', /entries of water/, /^Log again, Water/, 'Back');
  await show('activity', /^Activity, /, 'Save activity');
  await show('activity-types', 'All types', 'Close', 'Close');
  await tap(page, 'Back');
  await show('sleep', /^Sleep, /, 'Save sleep', 'Back');
  await show('steps', /^Steps, /, 'Save steps', 'Back');
  await tap(page, /^Mood, /);
  await show('new-tag', 'New tag', 'Close', 'Close');
  await show('tags', 'Edit tags', 'Close');
  await tap(page.getByRole('dialog'), /^Work/);
  await show('tag', null, 'Close', 'Close');
  await show('mood', 'Energy, low, 2 of 5', 'Save energy', 'Save energy');
  await show('day-status', /Mark done/, 'Rest day', 'Rest day');
  await show('feedback', 'Send feedback', 'Send');
  await field(page, 'Your feedback').fill('A calm place.');
  await tap(page, 'Send');
};

const month = async (page, show) => {
  await show('month', /open Month/, /, today, /);
  await hold(page, /, today, /);
  await show('month-day', null, 'Close', 'Close');
  await show('month-jump', /choose a month/, 'Close', 'Close');
  for (const lens of ['Mood', 'Energy', 'Sleep', 'Grades', 'Water', 'Activity', 'Steps']) {
    await show(`month-${lens.toLowerCase()}`, lens, lens);
  }
  await show('find-days', 'Find days', 'Coffee');
  for (const sheet of ['Mood', 'Tag']) await show(`find-${sheet.toLowerCase()}`, sheet, 'Close', 'Close');
  await show('found-days', 'Coffee', 'Previous month', 'Back');
  await tap(page, 'Year', 'tab');
  await show('year', null, 'Previous year');
  await tap(page, 'Back');
};

const tabs = async (page, show) => {
  await openTab(page, 'Insights');
  await show('insights-day', null, 'Previous day');
  await tap(page, 'Week', 'tab');
  await show('insights-week', null, 'Previous week');
  await openTab(page, 'Journal');
  await show('journal', null, /open day$/);
  await openTab(page, 'Library');
  await show('library', null, /^Salt and sodium/);
  await show('article', /^Salt and sodium/, 'Back', 'Back');
  await openTab(page, 'Settings');
  await show('settings', null, /^Credits/);
  await show('language', /^Language, /, 'Back', 'Back');
  await show('credits', /^Credits/, 'Back', 'Back');
  await show('remembered-links', /^Remembered links/, 'Back', 'Back');
  await show('own-foods', /^My foods/, 'New food');
  await show('own-food', 'New food', 'Save food', 'Back');
  await tap(page, 'Back');
  await show('spreadsheet', /^Export a spreadsheet/, 'Export the spreadsheet', 'Back');
  await show('backup', /^Backup and restore/, 'Export a backup');
  await show('erase', 'Delete all data', 'Delete everything', 'Close');
};

/** With TOUR_PICTURES set to a folder, each screen's picture is kept there. */
export const keepPicture = (page, tour, screen) =>
  process.env.TOUR_PICTURES && page.screenshot({ path: `${process.env.TOUR_PICTURES}/${tour}/${screen}.png` });

/** From Home, uses every screen and sheet, and calls `visit(name, control)` on each, with a control that it holds. */
export const tourApp = async (page, visit) => {
  const show = async (name, opener, awaited, closer) => {
    if (opener) await tap(page, opener);
    await control(page, awaited).first().waitFor();
    await sheetAtRest(page);
    await visit(name, control(page, awaited).first());
    if (closer) await tap(page, closer);
  };
  await show('home', null, /^Meals, /);
  for (const part of [meal, severalMeals, loggers, month, tabs]) await part(page, show);
};
