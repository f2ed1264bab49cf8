import { t } from '@lingui/core/macro';
import { DATA_CREDITS } from '../../model/foods/sources.js';

/** Credits by heading, each `{ title, text, url }`. */
export const creditsByHeading = () => ({
  [t`Icons`]: [
    {
      title: 'Ionicons',
      text: t`Icons by Ionic, under the MIT License. They are bundled through Expo Vector Icons, © 2015 Joel Arvidsson and © 2020 650 Industries, under the same licence.`,
      url: 'https://github.com/ionic-team/ionicons',
    },
  ],
  [t`Food data`]: DATA_CREDITS,
  [t`Methods`]: [
    {
      title: t`Compendium of Physical Activities`,
      text: t({
        comment: 'A citation: keep it as it is.',
        message:
          'Ainsworth BE, Haskell WL, Herrmann SD, et al. 2011 Compendium of Physical Activities: a second update of codes and MET values. Med Sci Sports Exerc 2011;43(8):1575-1581.',
      }),
      url: 'https://pacompendium.com/',
    },
    {
      title: t`Nutri-Score`,
      text: t`Nutri-Score is a collective trademark of Santé publique France. Grades in this app are estimates, worked out from generic food tables with the published Nutri-Score method. They are neither official nor endorsed.`,
      url: 'https://www.santepubliquefrance.fr/en/nutri-score',
    },
  ],
});
