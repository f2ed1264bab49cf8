import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { articles } from '../../assets/articles/index.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import Card from '../common/Card.jsx';
import Page from '../common/Page.jsx';
import LinkRow from './LinkRow.jsx';

const ArticleScreen = ({ route }) => {
  const { type } = useTheme();
  const styles = useStyles();
  const { title, sections, links } = articles().find(({ id }) => id === route.params?.id) ?? articles()[0];
  return (
    <Page title={title}>
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <Card key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} style={[type.body, styles.paragraph]}>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      {links.length > 0 && (
        <Card list title={t`Read more`}>
          {links.map((link) => (
            <LinkRow key={link.url} {...link} divided />
          ))}
        </Card>
      )}
    </Page>
  );
};

const useStyles = makeStyles(({ fontSize }) => ({ paragraph: { lineHeight: fontSize(24) } }));

export default ArticleScreen;
