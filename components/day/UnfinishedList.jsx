import { select, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { details } from '../../model/basics/format.js';
import { LOG_TYPES } from '../../model/diary/logTypes.js';
import { draftKey } from '../../model/meals/draft.js';
import { mealTitle } from '../../viewmodel/foods/foodNames.js';
import { useTheme } from '../../styles/theme.js';
import { discardFormDraft, discardMealDraft } from '../../viewmodel/day/day.js';
import { useToday } from '../../viewmodel/common/today.js';
import { dayName } from '../../viewmodel/language/phrases.js';
import { logTypeName, slotName } from '../../viewmodel/language/vocabulary.js';
import Card from '../common/Card.jsx';
import IconButton from '../common/IconButton.jsx';
import ListRow from '../common/ListRow.jsx';

const PREVIEW_LENGTH = 80;

const changesWords = (slot) => ({
  title: select(slot, {
    breakfast: 'Changes to breakfast',
    lunch: 'Changes to lunch',
    dinner: 'Changes to dinner',
    other: 'Changes to snack',
  }),
  discardLabel: select(slot, {
    breakfast: 'Discard unfinished changes to breakfast',
    lunch: 'Discard unfinished changes to lunch',
    dinner: 'Discard unfinished changes to dinner',
    other: 'Discard unfinished changes to snack',
  }),
});

const mealWords = (slot) => ({
  title: slotName(slot),
  discardLabel: select(slot, {
    breakfast: 'Discard unfinished breakfast',
    lunch: 'Discard unfinished lunch',
    dinner: 'Discard unfinished dinner',
    other: 'Discard unfinished snack',
  }),
});

const formWords = (form) => {
  const kind = Object.keys(LOG_TYPES).find((one) => LOG_TYPES[one].route === form);
  if (!kind) return { title: t`My food`, discardLabel: t`Discard unfinished my food` };
  return {
    title: logTypeName(kind),
    discardLabel: select(kind, {
      water: 'Discard unfinished water',
      activity: 'Discard unfinished activity',
      sleep: 'Discard unfinished sleep',
      mood: 'Discard unfinished mood and energy',
      other: 'Discard unfinished steps',
    }),
  };
};

const recipeWords = (name) =>
  name
    ? { title: name, discardLabel: t`Discard unfinished ${name}` }
    : { title: t`Recipe`, discardLabel: t`Discard unfinished recipe` };

const mealRow = (draft) => ({
  id: draft.id,
  date: draft.date,
  ...(draft.editsMealId ? changesWords : mealWords)(draft.slot),
  preview: (mealTitle(draft.items) || draft.sourceText || '').slice(0, PREVIEW_LENGTH),
  route: 'MealLogger',
  params: { date: draft.date, draftId: draftKey(draft) },
  discard: () => discardMealDraft(draft),
});

const recipeRow = (draft) => ({
  ...mealRow(draft),
  date: null,
  ...recipeWords(draft.recipeFields?.name),
  route: 'RecipeEditor',
  params: { asRecipe: true, draftId: draftKey(draft) },
});

const formRow = (draft) => ({
  id: draft.id,
  date: draft.date,
  ...formWords(draft.form),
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
    <Card title={t`Unfinished`} list>
      {rows.map(({ title, ...row }) => (
        <ListRow
          key={row.id}
          divided
          title={t`Resume: ${title}`}
          detail={details(row.date && dayName(row.date, today), row.preview)}
          onPress={() => handleResume(row.route, row.params)}
          action={
            <IconButton
              icon="trash-outline"
              size={20}
              color={colors.muted}
              label={row.discardLabel}
              onPress={row.discard}
            />
          }
        />
      ))}
    </Card>
  );
};

export default UnfinishedList;
