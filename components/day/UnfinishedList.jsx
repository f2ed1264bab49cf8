import { useNavigation } from '@react-navigation/native';
import { dayName, details } from '../../model/basics/format.js';
import { SLOTS } from '../../model/basics/vocabulary.js';
import { LOG_TYPES } from '../../model/diary/logTypes.js';
import { draftKey } from '../../model/meals/draft.js';
import { mealTitle } from '../../model/meals/figures.js';
import { useTheme } from '../../styles/theme.js';
import { discardFormDraft, discardMealDraft } from '../../viewmodel/day/day.js';
import { useToday } from '../../viewmodel/common/today.js';
import Card from '../common/Card.jsx';
import IconButton from '../common/IconButton.jsx';
import ListRow from '../common/ListRow.jsx';

const PREVIEW_LENGTH = 80;
const FORM_TITLES = {
  ...Object.fromEntries(Object.values(LOG_TYPES).map(({ route, title }) => [route, title])),
  OwnFood: 'My food',
};

const mealRow = (draft) => ({
  id: draft.id,
  date: draft.date,
  title: draft.editsMealId ? `Changes to ${SLOTS[draft.slot].toLowerCase()}` : SLOTS[draft.slot],
  preview: (mealTitle(draft.items) || draft.sourceText || '').slice(0, PREVIEW_LENGTH),
  route: 'MealLogger',
  params: { date: draft.date, draftId: draftKey(draft) },
  discard: () => discardMealDraft(draft),
});

const recipeRow = (draft) => ({
  ...mealRow(draft),
  date: null,
  title: draft.recipeFields?.name || 'Recipe',
  route: 'RecipeEditor',
  params: { asRecipe: true, draftId: draftKey(draft) },
});

const formRow = (draft) => ({
  id: draft.id,
  date: draft.date,
  title: FORM_TITLES[draft.form] ?? draft.form,
  route: draft.form,
  params: { date: draft.date, entryId: draft.entryId ?? undefined },
  discard: () => discardFormDraft(draft),
});

/** Drafts to resume or discard. They count in no total. */
const UnfinishedList = ({ mealDrafts, formDrafts = [], onResume }) => {
  const { colors } = useTheme();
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
              onPress={row.discard}
            />
          }
        />
      ))}
    </Card>
  );
};

export default UnfinishedList;
