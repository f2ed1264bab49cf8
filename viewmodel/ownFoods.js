import { newId } from '../model/device/ids.js';
import { labelAsFood } from '../model/meals/label.js';
import { perform } from './diary.js';
import { useStored } from './useStored.js';

const loadOwnFoods = (session) => session.select('OwnFood', 'ORDER BY nameEn COLLATE NOCASE');
const loadLinks = (session) => session.select('FoodLink', 'ORDER BY words');

export const useOwnFoods = () => useStored(loadOwnFoods);

export const useRememberedLinks = () => useStored(loadLinks);

export const newOwnFoodId = () => `own:${newId()}`;

export const saveOwnFood = (id, label) =>
  perform((session) => session.put('OwnFood', [labelAsFood(label, { id, now: new Date() })]), {
    done: `${label.name} saved`,
  });

export const deleteOwnFood = (food) =>
  perform((session) => session.remove('OwnFood', [food.id]), { done: `${food.nameEn} deleted` });

export const forgetLink = (link) =>
  perform((session) => session.remove('FoodLink', [link.words]), { done: `Link for “${link.words}” removed` });
