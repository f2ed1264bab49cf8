import { DATA_CREDITS } from '../../model/foods/sources.js';

/** Credits by heading, each `{ title, text, url }`. */
export const CREDITS = {
  Icons: [
    {
      title: 'Ionicons',
      text: 'Icons by Ionic, under the MIT License. They are bundled through Expo Vector Icons, © 2015 Joel Arvidsson and © 2020 650 Industries, under the same licence.',
      url: 'https://github.com/ionic-team/ionicons',
    },
  ],
  'Food data': DATA_CREDITS,
  Methods: [
    {
      title: 'Compendium of Physical Activities',
      text: 'Ainsworth BE, Haskell WL, Herrmann SD, et al. 2011 Compendium of Physical Activities: a second update of codes and MET values. Med Sci Sports Exerc 2011;43(8):1575-1581.',
      url: 'https://pacompendium.com/',
    },
    {
      title: 'Nutri-Score',
      text: 'Nutri-Score is a collective trademark of Santé publique France. Grades in this app are estimates, worked out from generic food tables with the published Nutri-Score method. They are neither official nor endorsed.',
      url: 'https://www.santepubliquefrance.fr/en/nutri-score',
    },
  ],
};
