import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { launchApp, restartApp, storedRows, tap, typeInto } from './support/app.jsx';

const PAGE = `Weeknight chili
4.8 from 112 votes
Serves 3
Ingredients
600 g ground beef ($6.99)
3 onions, diced
To serve
150 g sour cream
Method
Brown the beef.
Notes
It freezes well.`;

const valueOf = (label) => screen.getByLabelText(label).props.value;

const paste = async (text) => {
  await launchApp();
  await tap('Recipes');
  await tap('New recipe');
  await typeInto('Describe the ingredients', text);
};

const openSaved = async () => {
  await paste(PAGE);
  await tap('Save recipe');
  await tap('Open Weeknight chili');
};

test('a pasted page fills the fields, shows each line with its food, and Undo brings the text back', async () => {
  await paste(PAGE);
  await tap('Parse');
  expect(['Recipe name', 'Servings it makes', 'Method', 'Notes'].map(valueOf)).toEqual([
    'Weeknight chili',
    '3',
    'Brown the beef.',
    'It freezes well.',
  ]);
  for (const text of ['Raw beef mince', '600 g ground beef ($6.99)', 'To serve'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  await tap(/^Undo/);
  expect([valueOf('Describe the ingredients'), valueOf('Recipe name')]).toEqual([PAGE, '']);
});

test('the text of the ingredients can be edited, also across a restart', async () => {
  await paste(PAGE);
  await tap('Parse');
  await tap('Edit the text');
  await typeInto('Describe the ingredients', valueOf('Describe the ingredients').replace('3 onions, diced', '1 leek'));
  await restartApp();
  await tap(/^(?!Discard).*Weeknight chili/);
  await tap('Save recipe');
  const [{ items, method }] = await storedRows('Recipe');
  expect(items.map(({ food, heading }) => [food.nameEn, heading])).toEqual([
    ['Raw beef mince', null],
    ['Raw leek', null],
    ['Sour cream', 'To serve'],
  ]);
  expect(method).toBe('Brown the beef.');
});

test.each([
  ['x'.repeat(20001), 'Use at most 20,000 characters; this is 20,001.'],
  ['Prep time 10 mins', 'No ingredients were found. Put each on a line of its own.'],
])('text that cannot be read stays, with the reason: case %#', async (text, reason) => {
  await paste(text);
  await tap('Save recipe');
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(valueOf('Describe the ingredients')).toBe(text);
  expect(await storedRows('Recipe')).toEqual([]);
});

test("the page has one serving's figures, scales without changing the recipe, and shares what it shows", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openSaved();
  const stored = await storedRows('Recipe');
  const sum = (key) => stored[0].items.reduce((total, item) => total + item[key], 0);
  expect(screen.getByText('Makes 3 servings')).toBeOnTheScreen();
  expect(screen.getByText(`${sum('kcal').toLocaleString('en')} kcal in all`)).toBeOnTheScreen();
  const protein = Number(screen.getByText(/^Protein/).props.children.match(/[\d.]+/)[0]);
  expect(protein).toBeCloseTo(sum('protein') / 3, 0);
  await tap('Cook more servings');
  expect(screen.getByText('4 onions, diced')).toBeOnTheScreen();
  await tap('Share as text');
  expect(share.mock.lastCall[0].message).toMatch(/^Weeknight chili\nServings: 4\n\nIngredients\n- 800 g ground beef/);
  expect(await storedRows('Recipe')).toEqual(stored);

  share.mockRejectedValue(new Error('No app takes text.'));
  await tap('Share as text');
  expect(screen.getByText('The recipe was not shared. No app takes text.')).toBeOnTheScreen();
});
