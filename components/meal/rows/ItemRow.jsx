import { plural, t } from '@lingui/core/macro';
import { memo } from 'react';
import { details } from '../../../model/basics/format.js';
import { wordsKey } from '../../../model/foods/text.js';
import { isLinkInDoubt, isUnknownFood } from '../../../model/meals/doubts.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { isParent } from '../../../model/meals/tree.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { remove } from '../../../viewmodel/meal/itemActions.js';
import { foodName, itemName } from '../../../viewmodel/foods/foodNames.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { amountText } from '../../../viewmodel/foods/amountWords.js';
import { gradeLabel } from '../../../viewmodel/foods/gradeWords.js';
import Doubt from './Doubt.jsx';
import RowFrame from './RowFrame.jsx';
import UnknownRow from './UnknownRow.jsx';

const foodWords = (item) => {
  const count = item.children.length;
  if (count > 0) return plural(count, { one: '# part', other: '# parts' });
  const name = foodName(item);
  if (name) return item.linkUnsure ? t`${name}? Unsure link` : name;
  return Object.keys(item.overrides).length > 0 ? t`Typed in` : null;
};

/** "Bananas" needs no "Banana" under it. */
const saysMore = (food, name) => !wordsKey(name).startsWith(wordsKey(food));

/** A tap opens the item. With `onRelink` the row is a draft's: it answers doubts, changes its food and can be removed. */
const ItemRow = ({ item, depth, divided, onOpen, onRelink }) => {
  const meal = useMeal();
  const format = useFormat();
  const figures = isParent(item) ? summariseItems([item]) : itemFigures(item);
  const { grade, overridden, saltEstimated } = figures;
  const [name, food, amount] = [itemName(item), foodWords(item), amountText(item)];
  const result = details(format.energyOf(figures), gradeLabel(grade));
  const estimate = saltEstimated && `${format.saltUnit} ${format.salt(figures)}`;
  const edited = overridden && item.food != null && t`overridden`;
  const unsure = item.amountUnsure && t`unsure amount`;
  const spoken = [
    ...[name, food ?? t`no food linked`, amount ?? t`no amount`, unsure],
    ...[result, estimate, edited, item.line],
  ];
  const row = { depth, divided, open: { label: spoken.filter(Boolean).join(', '), onPress: () => onOpen(item) } };
  const handleRelink = () => onRelink(item);
  if (onRelink && isUnknownFood(item)) return <UnknownRow {...row} item={item} onFind={handleRelink} />;

  const asksForLink = onRelink && isLinkInDoubt(item);
  const title = ((asksForLink || item.line) && foodName(item)) || name;
  const namesFood = !asksForLink && !isParent(item) && (!food || saysMore(food, title));
  const choose = isParent(item)
    ? { label: t`Edit ${name}`, onPress: row.open.onPress }
    : { label: food ? t`Relink ${name}` : t`Choose a food for ${name}`, onPress: handleRelink };
  return (
    <RowFrame
      {...row}
      {...{ grade, title, name }}
      lines={[namesFood && (food ?? t`Choose a food`), item.line ?? result, estimate, edited, !onRelink && unsure]}
      amount={amount ?? t`Amount`}
      choose={onRelink && choose}
      onRemove={() => remove(meal, item)}
      doubt={onRelink && (asksForLink || item.amountUnsure) ? <Doubt item={item} onOther={handleRelink} /> : null}
    />
  );
};

export default memo(ItemRow);
