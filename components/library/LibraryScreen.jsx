import { t } from '@lingui/core/macro';
import { articles } from '../../assets/articles/index.js';
import { useTheme } from '../../styles/theme.js';
import Card from '../common/Card.jsx';
import IconCircle from '../common/IconCircle.jsx';
import ListRow from '../common/ListRow.jsx';
import Page from '../common/Page.jsx';

const LibraryScreen = ({ navigation }) => {
  const { largeText } = useTheme();
  return (
    <Page title={t`Library`}>
      <Card list>
        {articles().map(({ id, title, summary, category, icon }, index) => (
          <ListRow
            key={id}
            title={title}
            detail={summary}
            label={`${title}. ${summary}`}
            start={!largeText && <IconCircle category={category} icon={icon} />}
            divided={index > 0}
            onPress={() => navigation.navigate('Article', { id })}
          />
        ))}
      </Card>
    </Page>
  );
};

export default LibraryScreen;
