import { t } from '@lingui/core/macro';

export const kindName = (kindId) =>
  ({
    alcohol: t`Alcoholic drinks`,
    coffee: t`Coffee`,
    sweets: t`Sweets and cakes`,
    fish: t`Fish and seafood`,
    meat: t`Meat`,
    fruit: t`Fruit`,
    vegetables: t`Vegetables`,
    tea: t`Tea`,
    softDrinks: t`Soft drinks`,
    cheese: t`Cheese`,
    bread: t`Bread`,
    pasta: t`Pasta`,
    nuts: t`Nuts and seeds`,
    beer: t`Beer`,
    wine: t`Wine`,
  })[kindId];
