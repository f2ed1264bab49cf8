import { t } from '@lingui/core/macro';

export const bodyArticles = () => [
  {
    id: 'water',
    title: t`Water`,
    summary: t`What the day’s total counts`,
    category: 'water',
    icon: 'water',
    sections: {
      [t`What is counted`]: [
        t`A day’s water is what you logged as water, plus plain water logged in a meal. Each is counted once.`,
        t`Tea, milk, soup and fruit hold water too, but are not in this total. It is a record of plain water, and not of all that you drank. The app sets no target for it.`,
      ],
      [t`Glasses and ounces`]: [
        t`A glass is 250 ml until you change it in Settings. Water is stored in millilitres, and can be shown in US fluid ounces: 8 fl oz is 237 ml.`,
      ],
    },
    links: [
      {
        title: t`NHS: Water, drinks and hydration`,
        url: 'https://www.nhs.uk/live-well/eat-well/food-guidelines-and-food-labels/water-drinks-nutrition/',
      },
    ],
  },
  {
    id: 'calories-out',
    title: t`Calories out`,
    summary: t`How an activity’s energy is estimated`,
    category: 'activity',
    icon: 'bicycle',
    sections: {
      [t`The sum`]: [
        t`Each activity and intensity has a MET: how many times the energy of sitting still it takes. Calories out are MET × body weight in kg × hours. Half an hour at 4 METs, for someone of 70 kg, is 140 kcal.`,
        t`The METs come from the Compendium of Physical Activities. An activity that is not in the list gets a general value for its intensity, and one without an intensity counts as moderate.`,
        t`Without a body weight the figure is “—”. Your first weight fills in earlier activities. A later change of weight leaves them as they were.`,
      ],
      [t`What it is not`]: [
        t`METs are averages for adults, and a person can be well above or below them. The figure covers logged activities only, and not the energy that your body uses in the rest of the day. Steps add nothing to it.`,
        t`That is why calories in and out stand side by side, and one is never subtracted from the other.`,
      ],
    },
    links: [
      { title: t`WHO: Physical activity`, url: 'https://www.who.int/news-room/fact-sheets/detail/physical-activity' },
      { title: t`Compendium of Physical Activities`, url: 'https://pacompendium.com/' },
    ],
  },
  {
    id: 'sleep',
    title: t`Sleep`,
    summary: t`Nights, naps and clock changes`,
    category: 'sleep',
    icon: 'moon',
    sections: {
      [t`Which day it belongs to`]: [
        t`Sleep belongs to the day that you woke up. With a bedtime and a wake time, the duration is the time that really passed, so a night when the clocks change is an hour shorter or longer.`,
        t`A nap is a second entry. The minutes add up, and the day’s quality leans towards the longer sleep.`,
      ],
      [t`Your own impression`]: [
        t`Quality, from 1 to 5, is how the sleep felt to you. The app measures nothing, and time in bed is not always time asleep. How much sleep people need differs with age and from person to person.`,
      ],
    },
    links: [{ title: t`CDC: About sleep`, url: 'https://www.cdc.gov/sleep/about/index.html' }],
  },
  {
    id: 'mood',
    title: t`Mood and energy`,
    summary: t`Why they are two separate ratings`,
    category: 'mood',
    icon: 'happy-outline',
    sections: {
      [t`Two questions`]: [
        t`Mood is how you feel, and energy is how much you have to give. You can be content and tired, or low and restless. So each has its own rating from 1 to 5, and you can log either without the other, as often as you like.`,
        t`Month shows a day’s lowest and highest rating, because a day of 1 and 5 is not the same as a day of 3.`,
      ],
      [t`Reading it back`]: [
        t`The ratings are your own notes. They are not a test, and the app makes no diagnosis from them.`,
        t`Two things that happen on the same days need not cause each other, and much of life is in no diary. The app shows what you logged, and leaves the conclusions to you.`,
      ],
    },
    links: [{ title: t`NHS: Every Mind Matters`, url: 'https://www.nhs.uk/every-mind-matters/' }],
  },
];
