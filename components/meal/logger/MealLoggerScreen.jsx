import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { draftKey } from '../../../model/meals/draft.js';
import { mealsOf } from '../../../model/meals/sections.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { scrollPage } from '../../../viewmodel/common/appearance.js';
import { saveMeal } from '../../../viewmodel/meal/mealActions.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import { leaveToDay } from '../../../viewmodel/common/routes.js';
import Button from '../../common/Button.jsx';
import Chip from '../../common/Chip.jsx';
import DraftPage from '../../common/DraftPage.jsx';
import IconButton from '../../common/IconButton.jsx';
import ResumedCard from '../../common/ResumedCard.jsx';
import RecipePanel from '../../recipes/RecipePanel.jsx';
import DeleteMealButton from './DeleteMealButton.jsx';
import DraftItems from './DraftItems.jsx';
import FoodTabs, { useFoodTabs } from './FoodTabs.jsx';
import IgnoredWords from './IgnoredWords.jsx';
import { FieldsInError, useLiveFields } from '../LiveNumber.jsx';
import LoggerTitle from './LoggerTitle.jsx';
import MealFooter from './MealFooter.jsx';
import MealWhen from './MealWhen.jsx';
import OpenMeal from '../OpenMeal.jsx';
import ResumeOffer from './ResumeOffer.jsx';

const titleFor = (savedMealId) => (savedMealId ? t`Edit meal` : t`Log a meal`);

const BESIDE_LINK = 245;
const LETTER_WIDTH = 7.5;

/** An icon where its words would break the title and the date over four lines. */
const PastMealsLink = ({ onPress }) => {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const title = t`Past meals`;
  return title.length * LETTER_WIDTH > width - BESIDE_LINK ? (
    <IconButton icon="time-outline" label={title} color={colors.action} onPress={onPress} />
  ) : (
    <Button kind="link" title={title} onPress={onPress} />
  );
};

const Logger = () => {
  const navigation = useNavigation();
  const meal = useMeal();
  const savedMealId = useMealDraft((draft) => draft.editsMealId);
  const count = useMealDraft((draft) => mealsOf(draft).length);
  const title = count > 1 && !savedMealId ? t`Log meals` : titleFor(savedMealId);
  const [choosingWhen, setChoosingWhen] = useState(false);
  const scrollRef = useRef(null);
  const tabs = useFoodTabs();
  const { fields, allValid } = useLiveFields();
  const handleSave = async () => {
    if (allValid() && tabs.readyToSave() && (await saveMeal(meal)))
      leaveToDay(navigation, mealsOf(meal.current())[0].date, draftKey(meal.current()));
  };
  const handleWhen = () => {
    setChoosingWhen(!choosingWhen);
    scrollPage(scrollRef, 0);
  };
  const pickFrom = (screen) => navigation.push(screen, { date: meal.current().date, heldId: meal.id });
  return (
    <DraftPage
      draft={meal}
      title={title}
      header={<LoggerTitle title={title} open={choosingWhen} onPress={handleWhen} />}
      scrollRef={scrollRef}
      action={<PastMealsLink onPress={() => pickFrom('PastMeals')} />}
      footer={<MealFooter title={plural(count, { one: 'Save meal', other: 'Save # meals' })} onSave={handleSave} />}
    >
      <ResumedCard draft={meal} changes={savedMealId != null} onDiscarded={navigation.goBack} />
      <MealWhen open={choosingWhen} />
      <FoodTabs tabs={tabs} scrollRef={scrollRef} />
      <ResumeOffer />
      <DraftItems />
      <IgnoredWords />
      <FieldsInError value={fields}>
        <RecipePanel />
      </FieldsInError>
      <View style={layout.wrap}>
        <Chip icon="book-outline" title={t`Recipes`} onPress={() => pickFrom('Recipes')} />
      </View>
      <DeleteMealButton />
    </DraftPage>
  );
};

const MealLoggerScreen = ({ route }) => <OpenMeal title={titleFor(route.params.entryId)} Editor={Logger} />;

export default MealLoggerScreen;
