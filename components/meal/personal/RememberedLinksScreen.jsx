import { t } from '@lingui/core/macro';
import { blankItem } from '../../../model/meals/items.js';
import { NOT_A_FOOD } from '../../../model/meals/text/ignoredWords.js';
import { useTheme } from '../../../styles/theme.js';
import { useFoodContext } from '../../../viewmodel/meal/foods.js';
import { nameOfFood } from '../../../viewmodel/foods/foodNames.js';
import { forgetAmount, forgetLink, useRemembered } from '../../../viewmodel/meal/remembered.js';
import { amountText } from '../../../viewmodel/foods/amountWords.js';
import Card from '../../common/Card.jsx';
import EmptyState from '../../common/EmptyState.jsx';
import IconButton from '../../common/IconButton.jsx';
import ListRow from '../../common/ListRow.jsx';
import Page from '../../common/Page.jsx';
import PageList from '../../common/PageList.jsx';

const nameIn = ({ foodId, foodName }) => nameOfFood(foodId, foodName);

const portionText = (portion) => portion && amountText({ ...blankItem(null, ''), ...portion });

const LessonCard = ({ title, detail, ...removal }) => {
  const { colors } = useTheme();
  return (
    <Card list>
      <ListRow
        title={title}
        detail={detail}
        action={<IconButton icon="trash-outline" size={20} color={colors.muted} {...removal} />}
      />
    </Card>
  );
};

const LinkCard = ({ link }) => {
  const { foods } = useFoodContext();
  const { words, foodId } = link;
  const name = nameIn(link);
  const detail = foods.byId(foodId) ? t`Links to ${name}` : t`Not in use: ${name} no longer exists`;
  return (
    <LessonCard
      title={t`“${words}”`}
      detail={foodId === NOT_A_FOOD ? t`Not a food` : detail}
      label={t`Remove the link for ${words}`}
      onPress={() => forgetLink(link)}
    />
  );
};

const AmountCard = ({ row }) => {
  const [name, amount, typed] = [nameIn(row), portionText(row.amount), portionText(row.typed)];
  const usually = row.role === 'added' ? t`Usually ${amount} when added to something` : t`Usually ${amount}`;
  const answer = typed === amount ? t`${typed} is right` : t`${typed} is taken as ${amount}`;
  return (
    <LessonCard
      title={name}
      detail={typed ? answer : usually}
      label={t`Remove the amount ${amount} for ${name}`}
      onPress={() => forgetAmount({ ...row, foodName: name })}
    />
  );
};

const renderLesson = ({ item }) => (item.words ? <LinkCard link={item} /> : <AmountCard row={item} />);

const RememberedLinksScreen = () => {
  const remembered = useRemembered();
  return (
    <Page title={t`Remembered links`} scroll={false}>
      <PageList
        data={remembered && [...remembered.links, ...remembered.amounts]}
        keyExtractor={({ words, id }) => JSON.stringify([words, id])}
        renderItem={renderLesson}
        ListEmptyComponent={
          remembered && (
            <EmptyState
              icon="link-outline"
              text={t`When you save a meal, the foods that you chose for its words, your answers and your usual amounts are remembered. They are listed here.`}
            />
          )
        }
      />
    </Page>
  );
};

export default RememberedLinksScreen;
