import { t } from '@lingui/core/macro';
import { COMPENDIUM_CREDIT, DATA_CREDITS } from './citations.js';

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
    COMPENDIUM_CREDIT,
    {
      title: t`Nutri-Score`,
      text: t`Nutri-Score is a collective trademark of Santé publique France. Grades in this app are estimates, worked out from generic food tables with the published Nutri-Score method. They are neither official nor endorsed.`,
      url: 'https://www.santepubliquefrance.fr/en/nutri-score',
    },
  ],
});
