// What the sample's diarist types, most usual first. Model-written.

export const MENU = {
  breakfast: [
    'porridge with banana and honey, coffee',
    '2 eggs, toast and coffee',
    'greek yoghurt, 40 g granola, blueberries',
    '2 slices of wholemeal bread, peanut butter, tea',
    'muesli with milk, orange juice',
    'croissant and a cappuccino',
    'scrambled eggs, bacon, 2 slices of toast',
    '3 pancakes with maple syrup',
    'bagel with cream cheese, coffee',
    'cornflakes with milk',
  ],
  lunch: [
    'cheese sandwich and an apple',
    'lentil soup, 2 slices of bread',
    'tuna salad, glass of water',
    'chicken wrap, orange',
    'tomato soup and a bread roll',
    'falafel, hummus, pita',
    'omelette with mushrooms, green salad',
    'couscous, chickpeas, feta, cucumber',
    'sushi and miso soup',
    'baked potato with baked beans',
    'ham sandwich, crisps, cola',
    'quiche and salad',
  ],
  dinner: [
    'spaghetti bolognese, green salad',
    '150 g salmon, potatoes, broccoli',
    'chicken curry with rice',
    'pizza and a beer',
    'tofu, noodles, bok choy',
    'lasagne, glass of red wine',
    'chili con carne, rice',
    'steak, fries, green beans',
    'mushroom risotto',
    'fish and chips, peas',
    'roast chicken, carrots, mashed potato',
    'paella',
    '2 tacos, guacamole',
    'pad thai',
    'burger and fries',
    'dal, naan',
  ],
  snack: [
    'apple',
    'banana',
    'handful of almonds',
    '2 biscuits and tea',
    '20 g dark chocolate',
    'yoghurt',
    'slice of apple pie, coffee',
    'grapes',
    'popcorn',
    'ice cream',
  ],
};

export const RECIPES = [
  { name: 'My porridge', slot: 'breakfast', text: '50 g oats, 250 ml milk, banana, 10 g walnuts' },
  { name: 'Desk salad', slot: 'lunch', text: '80 g lettuce, tomato, 50 g feta, 100 g chickpeas, 1 tbsp olive oil' },
  {
    name: 'Sunday chili',
    slot: 'dinner',
    text: '500 g minced beef, 400 g kidney beans, 800 g tinned tomatoes, 2 onions',
    servings: 4,
    cookedGrams: 1700,
  },
  {
    name: 'My porridge, with berries',
    slot: 'breakfast',
    text: '50 g oats, 250 ml milk, 80 g raspberries',
    variantOf: 'My porridge',
  },
];

export const QUICK_ADDS = ['Birthday cake at work', 'Canteen special', 'Street food', 'Tapas with friends'];

export const NOTES = [
  'Long day at work',
  'Walked home through the park 🌳',
  'Headache after lunch',
  'Dinner at Zoë’s',
  'Quiet evening,\nearly night',
];

export const OWN_TAG = { id: '5d1c7a52-8c0e-4b7a-8f3d-2e6b9a41c0d7', name: 'Choir' };

export const TAG_IDS = ['work', 'family', 'friends', 'outdoors', OWN_TAG.id, 'headache', 'travel'];
