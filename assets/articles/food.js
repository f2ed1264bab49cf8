import { t } from '@lingui/core/macro';

export const foodArticles = () => [
  {
    id: 'grades',
    title: t`Grades and their limits`,
    summary: t`What A to E says, and what it leaves out`,
    category: 'meals',
    icon: 'ribbon-outline',
    sections: {
      [t`A food’s grade`]: [
        t`A is Super Healthy, B Healthy, C Moderate, D Unhealthy and E Very Unhealthy. The letter sums up what is in 100 g of the food.`,
        t`Energy, sugars, saturated fat and salt move it towards E. Fibre, protein, fruit, vegetables and pulses move it towards A. Drinks, cheese, red meat, and fats and nuts have rules of their own. Among drinks, only plain water gets an A.`,
        t`A food is “Not rated” when a value is missing, and estimated salt counts as missing. Alcoholic drinks, supplements and foods that need no nutrition label, such as spices, are outside the method.`,
      ],
      [t`A meal’s grade`]: [
        t`Nutri-Score has no rule for meals, so this one is the app’s own: the average of the items’ scores, weighted by grams, leaving out water and other drinks with hardly any calories.`,
        t`Items that are not rated are left out too, and the meal says so. If they hold over half of its known calories, the meal is not rated. Because weight decides, a glass of juice or milk can outweigh a small snack.`,
        t`A day has no grade. Its grade mix counts the foods of each letter.`,
      ],
      [t`What a grade leaves out`]: [
        t`A grade does not know how much you ate, what else you ate, or what your body needs. It does not count vitamins, allergens or how processed a food is.`,
        t`Grades here are estimates, worked out from generic food tables with the published Nutri-Score method. They are neither official nor endorsed, and a packet may show another letter.`,
      ],
    },
    links: [{ title: t`Santé publique France: Nutri-Score`, url: 'https://www.santepubliquefrance.fr/en/nutri-score' }],
  },
  {
    id: 'salt',
    title: t`Salt and sodium`,
    summary: t`Two ways to count one thing, and what ≈ means`,
    category: 'meals',
    icon: 'flask-outline',
    sections: {
      [t`One thing, two units`]: [
        t`Sodium is a part of salt. Salt weighs 2.5 times as much as its sodium, so 1 g of salt is 400 mg of sodium. Settings lets you choose which one you see.`,
        t`Insights shows a day’s salt beside a reference of 6 g, the most that the NHS gives for adults. The World Health Organization gives under 5 g. Both are figures for populations, and neither is a goal set for you.`,
      ],
      [t`When it is estimated`]: [
        t`When a table has no sodium for a food, the app takes the middle value of its food group and marks it with ≈. A total that includes an estimate is marked too.`,
        t`Salt varies a great deal between brands and cooks. What you add at the table is counted only if you log it.`,
      ],
    },
    links: [
      { title: t`NHS: Salt in your diet`, url: 'https://www.nhs.uk/live-well/eat-well/food-types/salt-in-your-diet/' },
      { title: t`WHO: Sodium reduction`, url: 'https://www.who.int/news-room/fact-sheets/detail/salt-reduction' },
    ],
  },
  {
    id: 'portions',
    title: t`Portions`,
    summary: t`How “a slice” becomes grams`,
    category: 'meals',
    icon: 'pie-chart-outline',
    sections: {
      [t`From words to grams`]: [
        t`Nutrients are worked out from grams. For a slice, a cup or a piece, the app uses a usual weight for that food, without peel or bones. With no amount at all, it assumes one usual portion.`,
        t`Your slice may be half or twice the usual one, so the amount is often the least certain part of a figure. Every amount can be changed, also after saving. A weight in grams is the most exact.`,
        t`Rice and pasta mean the cooked food unless you say otherwise. They take up water, so the same grams uncooked hold much more energy.`,
      ],
      [t`Fruit and vegetables`]: [
        t`Insights counts 80 g of fruit, vegetables or pulses as one portion. A mixed dish counts for the share of them that it holds. Potatoes and nuts do not count.`,
        t`National guidelines count juice, pulses and dried fruit in their own ways, so their number may differ from this one.`,
      ],
    },
    links: [
      { title: t`NHS: 5 A Day portion sizes`, url: 'https://www.nhs.uk/live-well/eat-well/5-a-day/portion-sizes/' },
    ],
  },
  {
    id: 'food-data',
    title: t`Where the food data comes from`,
    summary: t`National tables of everyday foods`,
    category: 'meals',
    icon: 'file-tray-full-outline',
    sections: {
      [t`The tables`]: [
        t`The foods come from the national nutrition tables of the United States, France, the United Kingdom and Switzerland. They are stored in the app, so search works without a connection. Credits, in Settings, names each table.`,
        t`A dish that no table has is worked out from a recipe, and shows as an estimate. The choice of foods, their names in four languages, usual portions and those recipes were written by an AI model. No dietitian has checked them.`,
      ],
      [t`How close it is`]: [
        t`A table describes a typical food and not a brand. Variety, season and cooking all change the real values. Where you have a label, you can type its values over an item’s, or add a food of your own.`,
        t`An unknown value stays unknown and is never counted as 0. A logged item keeps the values that it was logged with, so an update of the app does not change your past.`,
      ],
    },
    links: [
      { title: t`USDA: FoodData Central`, url: 'https://fdc.nal.usda.gov/download-datasets' },
      { title: t`Anses: Ciqual`, url: 'https://ciqual.anses.fr/' },
      {
        title: t`UK: Composition of foods`,
        url: 'https://www.gov.uk/government/publications/composition-of-foods-integrated-dataset-cofid',
      },
    ],
  },
];
