import { useTheme } from '../../styles/theme.js';
import { useFoodContext } from '../../viewmodel/meal/foods.js';
import { forgetLink, useRememberedLinks } from '../../viewmodel/meal/ownFoods.js';
import Card from '../common/Card.jsx';
import EmptyState from '../common/EmptyState.jsx';
import IconButton from '../common/IconButton.jsx';
import ListRow from '../common/ListRow.jsx';
import Page from '../common/Page.jsx';
import PageList from '../common/PageList.jsx';

const LinkCard = ({ link, works }) => {
  const { colors } = useTheme();
  return (
    <Card list>
      <ListRow
        title={`“${link.words}”`}
        detail={works ? `Links to ${link.foodName}` : `Not in use: ${link.foodName} no longer exists`}
        action={
          <IconButton
            icon="trash-outline"
            size={20}
            color={colors.muted}
            label={`Remove the link for ${link.words}`}
            onPress={() => forgetLink(link)}
          />
        }
      />
    </Card>
  );
};

const RememberedLinksScreen = () => {
  const links = useRememberedLinks();
  const { foods } = useFoodContext();
  const renderLink = ({ item: link }) => <LinkCard link={link} works={foods.byId(link.foodId) != null} />;
  return (
    <Page title="Remembered links" scroll={false}>
      <PageList
        data={links}
        keyExtractor={(link) => link.words}
        renderItem={renderLink}
        ListEmptyComponent={
          links && (
            <EmptyState
              icon="link-outline"
              text="When you relink an item and save the meal, the same words link that way next time. Those choices are listed here."
            />
          )
        }
      />
    </Page>
  );
};

export default RememberedLinksScreen;
