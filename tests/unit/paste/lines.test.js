import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recipeOfText } from '../../../tools/lib/recipeOfText.js';

const read = (line) =>
  recipeOfText(`Ingredients\n100 g butter\n${line}\nMethod\nMix.`)
    .items.slice(1)
    .map(({ food, grams }) => `${food?.nameEn ?? 'unlinked'} ${Math.round(grams)}`)
    .join(' + ');

const KINDS = {
  'prices, preparation and remarks are no ingredients': {
    '1 lb ground beef ($6.99)': 'Raw beef mince 454',
    '1 large onion, finely diced': 'Onion 150',
    '1 tbsp olive oil, plus more for the pan': 'Olive oil 14',
    '50 g butter plus 10 g for the tin': 'Butter 50',
    '2 cups milk (I use oat, but 200 g cream works too)': 'Semi-skimmed milk 494',
    '1 lb boneless, skinless chicken thighs, cut into 1-inch pieces': 'Raw chicken thigh 454',
    '12 basil leaves, washed and dried': 'Basil 6',
    '3 tart apples*': 'Apple 450',
  },
  'a line is its first alternative': {
    '2 tbsp honey or maple syrup': 'Honey 42',
    '2 cups beef or vegetable stock': 'Beef stock 480',
    '1 tbsp fresh dill or 1 tsp dried': 'Dill 3',
    '1 cup white or brown rice': 'Dry white rice 185',
    '2 leeks (or 400 g onions)': 'Raw leek 280',
    '50 g butter or olive oil': 'Butter 50',
  },
  'two units give one amount, the weight if there is one': {
    '1 cup (120 g) flour': 'Plain flour 120',
    '200g/7oz sugar': 'Sugar 200',
    '100 g sugar': 'Sugar 100',
    '10g salt': 'Salt 10',
    '½ cup plus 2 tablespoons sugar': 'Sugar 125',
    '11/2 cups sugar': 'Sugar 300',
    '1 stick (½ cup) butter': 'Butter 113',
    '2 T sugar': 'Sugar 24',
    '4 (5 oz) salmon fillets': 'Raw salmon 567',
    '4 salmon fillets (600 g total)': 'Raw salmon 600',
    '4 large (200 g) eggs': 'Raw egg 200',
    '2 eggs plus 1 yolk': 'Raw egg 100 + Raw egg yolk 17',
    '2 tbsp tomato paste (from a 6 oz can)': 'Tomato paste 32',
    '3 / 4 cup sugar': 'Sugar 150',
    '2 onions (about 2 cups)': 'Onion 220',
  },
  'tins are counted, and lose their liquid where it is not eaten': {
    '2 (14 oz) cans tomatoes, with their juices': 'Tinned tomatoes 794',
    '2 x 400g tins chopped tomatoes': 'Chopped tomatoes 800',
    '2 - 8 oz packages cream cheese': 'Cream cheese 454',
    '½ (8 oz) package cream cheese': 'Cream cheese 113',
    '1 can kidney beans, drained': 'Tinned kidney beans 240',
    '400g can chickpeas, drained and rinsed': 'Tinned chickpeas 240',
    '250 g drained chickpeas': 'Tinned chickpeas 250',
    '1 x 400 g tin chickpeas (230 g drained weight)': 'Tinned chickpeas 230',
  },
  'weights are raw, dry or cooked as written': {
    '1 cup rice': 'Dry white rice 185',
    '200 g cooked rice': 'White rice 200',
    '200 g spaghetti, cooked': 'Dry pasta 200',
    '200 g dried chickpeas': 'Dry chickpeas 200',
    '300 g fresh tagliatelle': 'Raw fresh pasta 300',
    '1 tsp ground ginger': 'Ground ginger 2',
    '1 kg chicken wings': 'Raw chicken wings 600',
    '500 g beef mince (5% fat)': 'Raw lean beef mince 500',
  },
  'juice and zest are not the fruit': {
    'juice of 2 limes': 'Lime juice 60',
    'zest and juice of 1 lemon': 'Lemon juice 45',
    '1 orange, zested': 'Orange zest 10',
  },
  'words mean what they do to a cook': {
    'salt, to taste': 'Salt 2',
    'Salt and freshly ground pepper': 'Salt 2 + Black pepper 1',
    '1 pepper, sliced': 'Bell pepper 140',
    '4 cloves': 'Ground cloves 0',
    '4 garlic cloves': 'Garlic 12',
    '1 bag tortilla chips': 'Tortilla chips 250',
    '800 g diced tomatoes with juices': 'Chopped tomatoes 800',
    '1 tsp each salt and pepper': 'Salt 6 + Black pepper 2',
    'Sauce: 2 tbsp soy sauce': 'Soy sauce 30',
    '100 g sugar, brown': 'Brown sugar 100',
    '1 cauliflower': 'Raw cauliflower 600',
    '2 tbsp tomato purée': 'Tomato paste 32',
    '1 litre sunflower oil, for deep frying': 'Sunflower oil 146',
  },
  'equipment is left out, and an unknown food stays in sight': {
    '8 wooden skewers': '',
    'Dutch oven': '',
    '50 g zxqv': 'unlinked 50',
  },
};

for (const [kind, lines] of Object.entries(KINDS))
  test(kind, () => assert.deepEqual(Object.fromEntries(Object.keys(lines).map((line) => [line, read(line)])), lines));
