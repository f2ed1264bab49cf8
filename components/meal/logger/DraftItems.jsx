import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftMeals, useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import Card from '../../common/Card.jsx';
import ItemList from '../rows/ItemList.jsx';
import MealHeading from './MealHeading.jsx';
import NutrientLine from '../NutrientLine.jsx';
import RelinkSheet from '../search/RelinkSheet.jsx';

/** The draft's rows, in a card for each meal. */
const DraftItems = () => {
  const meal = useMeal();
  const navigation = useNavigation();
  const meals = useDraftMeals();
  const writesRecipe = useMealDraft((draft) => draft.editsRecipeId != null);
  const [relinking, setRelinking] = useState(null);
  const handleOpen = useCallback(
    (item) => navigation.navigate('MealItem', { itemId: item.id, heldId: meal.id }),
    [navigation, meal],
  );
  if (meals[0].items.length === 0) return null;
  const spansDays = meals.some(({ date }) => date !== meals[0].date);
  return (
    <>
      {meals.map((section) => (
        <View key={section.key}>
          {meals.length > 1 && <MealHeading section={section} namesDay={spansDays} />}
          <Card list style={styles.card}>
            <ItemList items={section.items} onOpen={handleOpen} onRelink={setRelinking} />
            {meals.length === 1 && !writesRecipe && <NutrientLine items={section.items} />}
          </Card>
        </View>
      ))}
      {relinking && <RelinkSheet item={relinking} onClose={() => setRelinking(null)} />}
    </>
  );
};

// A row in doubt is tinted up to the card's corners.
const styles = StyleSheet.create({ card: { paddingVertical: 0, overflow: 'hidden' } });

export default DraftItems;
