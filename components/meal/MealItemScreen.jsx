import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { isParent } from '../../model/meals/tree.js';
import { layout } from '../../styles/shared.js';
import { remove, useDraftItem } from '../../viewmodel/meal/itemActions.js';
import { deleteMeal, saveMeal } from '../../viewmodel/meal/mealActions.js';
import { currentDraft, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { useOpenMeal } from '../../viewmodel/meal/useOpenMeal.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Page from '../common/Page.jsx';
import AmountCard from './AmountCard.jsx';
import FoodCard from './FoodCard.jsx';
import GradeCard from './GradeCard.jsx';
import ItemActions from './ItemActions.jsx';
import ItemList from './ItemList.jsx';
import { FieldsInError, useLiveFields } from './LiveNumber.jsx';
import NutrientLine from './NutrientLine.jsx';
import NutrientsCard from './NutrientsCard.jsx';
import UndoButton from './UndoButton.jsx';

/** Opened from the logger it edits that draft. Opened from Day view, with the meal's `entryId`, it also saves. */
const MealItemScreen = ({ navigation, route }) => {
  const opened = useOpenMeal(route.params);
  const item = useDraftItem(opened?.itemId);
  const closed = useMealDraft((state) => state.closed);
  const inFront = useIsFocused();
  const saves = route.params.entryId != null;
  const { fields, allValid } = useLiveFields();

  const gone = opened != null && item == null && inFront && !closed;
  // For when the meal has changed around this item.
  const showWholeMeal = useCallback(
    () => (saves ? navigation.replace('MealLogger', { keepDraft: true }) : navigation.goBack()),
    [saves, navigation],
  );
  useEffect(() => {
    if (gone) showWholeMeal();
  }, [gone, showWholeMeal]);

  const handleOpenPart = useCallback(
    (part) => navigation.push('MealItem', { itemId: part.id, keepDraft: true }),
    [navigation],
  );
  if (!item) return <Page title="Item" />;

  const handleDone = async () => {
    if (allValid() && (!saves || (await saveMeal()))) navigation.goBack();
  };
  const handleRemove = async () => {
    remove(item);
    if (saves && (await (currentDraft().items.length > 0 ? saveMeal(`${item.label} removed`) : deleteMeal())))
      navigation.goBack();
  };
  const footer = (
    <View style={layout.row}>
      <UndoButton />
      <Button title={saves ? 'Save' : 'Done'} onPress={handleDone} style={layout.fill} />
    </View>
  );
  return (
    <Page title={item.label || 'Item'} footer={footer}>
      <FieldsInError value={fields}>
        <FoodCard item={item} />
        <AmountCard item={item} />
        {isParent(item) ? (
          <Card list title="Parts">
            <ItemList items={item.children} onOpen={handleOpenPart} dividedFirst />
            <NutrientLine items={item.children} />
          </Card>
        ) : (
          <NutrientsCard item={item} />
        )}
      </FieldsInError>
      <GradeCard item={item} />
      <ItemActions item={item} onRemove={handleRemove} onCombined={showWholeMeal} />
    </Page>
  );
};

export default MealItemScreen;
