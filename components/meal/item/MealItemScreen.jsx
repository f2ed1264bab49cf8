import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { typedValues } from '../../../model/meals/itemEdits.js';
import { isParent } from '../../../model/meals/tree.js';
import { layout } from '../../../styles/shared.js';
import { itemName } from '../../../viewmodel/foods/foodNames.js';
import { remove, useDraftItem } from '../../../viewmodel/meal/itemActions.js';
import { confirmKcal } from '../../../viewmodel/meal/labelQuestions.js';
import { deleteMeal, saveMeal } from '../../../viewmodel/meal/mealActions.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import Button from '../../common/Button.jsx';
import Card from '../../common/Card.jsx';
import DraftPage from '../../common/DraftPage.jsx';
import Page from '../../common/Page.jsx';
import AmountCard from './AmountCard.jsx';
import FoodCard from './FoodCard.jsx';
import GradeCard from './GradeCard.jsx';
import ItemActions from './ItemActions.jsx';
import ItemList from '../rows/ItemList.jsx';
import { FieldsInError, useLiveFields } from '../LiveNumber.jsx';
import NutrientLine from '../NutrientLine.jsx';
import NutrientsCard from './NutrientsCard.jsx';
import OpenMeal from '../OpenMeal.jsx';
import UndoButton from '../UndoButton.jsx';

const ItemEditor = ({ opened }) => {
  const navigation = useNavigation();
  const route = useRoute();
  const meal = useMeal();
  const item = useDraftItem(route.params.itemId ?? opened.itemId);
  const [overridesAtFirst] = useState(item?.overrides);
  const closed = useMealDraft((_, state) => state.closed);
  const inFront = useIsFocused();
  const saves = route.params.entryId != null;
  const { fields, allValid } = useLiveFields();

  const gone = item == null && inFront && !closed;
  // For when the meal has changed around this item.
  const showWholeMeal = useCallback(
    () => (saves ? navigation.replace('MealLogger', { heldId: meal.id }) : navigation.goBack()),
    [saves, navigation, meal],
  );
  useEffect(() => {
    if (gone) showWholeMeal();
  }, [gone, showWholeMeal]);

  const handleOpenPart = useCallback(
    (part) => navigation.push('MealItem', { itemId: part.id, heldId: meal.id }),
    [navigation, meal],
  );
  if (!item) return <Page title={t`Item`} />;

  const name = itemName(item);
  const handleDone = async () => {
    if (!allValid()) return;
    const typed = { ...typedValues(item), category: item.food?.category };
    if (item.overrides !== overridesAtFirst && !(await confirmKcal(typed))) return;
    if (!saves || (await saveMeal(meal))) navigation.goBack();
  };
  const handleRemove = async () => {
    remove(meal, item);
    if (saves && (await (meal.current().items.length > 0 ? saveMeal(meal, t`${name} removed`) : deleteMeal(meal))))
      navigation.goBack();
  };
  const handleMoved = async () => {
    if (!saves || (await saveMeal(meal, t`${name} moved`))) navigation.goBack();
  };
  const footer = (
    <View style={layout.row}>
      <UndoButton />
      <Button title={saves ? t`Save` : t`Done`} onPress={handleDone} style={layout.fill} />
    </View>
  );
  return (
    <DraftPage draft={meal} title={name || t`Item`} footer={footer}>
      <FieldsInError value={fields}>
        <FoodCard item={item} />
        <ItemActions item={item} onRemove={handleRemove} onCombined={showWholeMeal} onMoved={handleMoved} />
        <AmountCard item={item} />
        {isParent(item) ? (
          <Card list title={t`Parts`}>
            <ItemList items={item.children} onOpen={handleOpenPart} dividedFirst />
            <NutrientLine items={item.children} />
          </Card>
        ) : (
          <NutrientsCard item={item} />
        )}
      </FieldsInError>
      <GradeCard item={item} />
    </DraftPage>
  );
};

/** Opened from the logger it edits that draft. Opened from Day view, with the meal's `entryId`, it also saves. */
const MealItemScreen = () => <OpenMeal title={t`Item`} Editor={ItemEditor} />;

export default MealItemScreen;
