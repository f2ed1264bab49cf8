import { useNavigation } from '@react-navigation/native';
import { dayName, details } from '../../model/basics/format.js';
import { SLOTS } from '../../model/basics/vocabulary.js';
import { mealTitle } from '../../model/meals/figures.js';
import { colors } from '../../styles/tokens.js';
import { discardFormDraft } from '../../viewmodel/day/day.js';
import { discardMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { useToday } from '../../viewmodel/common/today.js';
import Card from '../common/Card.jsx';
import IconButton from '../common/IconButton.jsx';
import ListRow from '../common/ListRow.jsx';

const PREVIEW_LENGTH = 80;
const FORM_TITLES = { Mood: 'Mood and energy', OwnFood: 'My food' };

const mealRow = (draft) => ({
  id: draft.id,
  date: draft.date,
  title: draft.editsMealId ? `Changes to ${SLOTS[draft.slot].toLowerCase()}` : SLOTS[draft.slot],
  preview: (mealTitle(draft.items) || draft.sourceText || '').slice(0, PREVIEW_LENGTH),
  route: 'MealLogger',
  params: { date: draft.date, draftId: draft.id },
  discard: discardMealDraft,
});

const recipeRow = (draft) => ({
  ...mealRow(draft),
  date: null,
  title: draft.recipeFields?.name || 'Recipe',
  route: 'RecipeEditor',
  params: { asRecipe: true, draftId: draft.id },
});

const formRow = ({ id, date, form, entryId }) => ({
  id,
  date,
  title: FORM_TITLES[form] ?? form,
  route: form,
  params: { date, entryId: entryId ?? undefined },
  discard: discardFormDraft,
});

/** Drafts to resume or discard. They count in no total. */
const UnfinishedList = ({ mealDrafts, formDrafts = [], onResume }) => {
  const navigation = useNavigation();
  const today = useToday();
  const rows = [
    ...mealDrafts.map((draft) => (draft.editsRecipeId ? recipeRow : mealRow)(draft)),
    ...formDrafts.map(formRow),
  ];
  if (rows.length === 0) return null;
  const handleResume = onResume ?? navigation.navigate;
  return (
    <Card title="Unfinished" list>
      {rows.map((row) => (
        <ListRow
          key={row.id}
          divided
          title={`Resume: ${row.title}`}
          detail={details(row.date && dayName(row.date, today), row.preview)}
          onPress={() => handleResume(row.route, row.params)}
          action={
            <IconButton
              icon="trash-outline"
              size={20}
              color={colors.muted}
              label={`Discard unfinished ${row.title.toLowerCase()}`}
              onPress={() => row.discard(row.id)}
            />
          }
        />
      ))}
    </Card>
  );
};

export default UnfinishedList;
