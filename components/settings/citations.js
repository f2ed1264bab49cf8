/* eslint-disable lingui/no-unlocalized-strings -- Each is in the wording that its publisher or licence asks for. */

export const DATA_CREDITS = [
  {
    title: 'USDA Food and Nutrient Database for Dietary Studies',
    text: 'U.S. Department of Agriculture, Agricultural Research Service. 2024. USDA Food and Nutrient Database for Dietary Studies 2021-2023. With the Food Patterns Equivalents Database and What We Eat in America, NHANES 2017-March 2020. Public domain.',
    url: 'https://www.ars.usda.gov/northeast-area/beltsville-md-bhnrc/beltsville-human-nutrition-research-center/food-surveys-research-group/docs/fndds-download-databases/',
  },
  {
    title: 'Ciqual',
    text: 'Anses. 2025. Table de composition nutritionnelle des aliments Ciqual 2025. https://doi.org/10.57745/RDMHWY. Data of 3 November 2025, under the Licence Ouverte / Etalab 2.0.',
    url: 'https://ciqual.anses.fr/',
  },
  {
    title: 'Composition of Foods Integrated Dataset',
    text: 'Public Health England, McCance and Widdowson’s The Composition of Foods Integrated Dataset, 2021. Contains public sector information licensed under the Open Government Licence v3.0.',
    url: 'https://www.gov.uk/government/publications/composition-of-foods-integrated-dataset-cofid',
  },
  {
    title: 'USDA Standard Reference',
    text: 'US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. USDA National Nutrient Database for Standard Reference, Release 28. Public domain.',
    url: 'https://fdc.nal.usda.gov/download-datasets',
  },
  {
    title: 'Swiss Food Composition Database',
    text: 'Swiss Food Composition Database V 7.0, Federal Food Safety and Veterinary Office, naehrwertdaten.ch.',
    url: 'https://naehrwertdaten.ch/en/downloads/',
  },
];

export const COMPENDIUM_CREDIT = {
  title: 'Compendium of Physical Activities',
  text: 'Ainsworth BE, Haskell WL, Herrmann SD, et al. 2011 Compendium of Physical Activities: a second update of codes and MET values. Med Sci Sports Exerc 2011;43(8):1575-1581.',
  url: 'https://pacompendium.com/',
};
