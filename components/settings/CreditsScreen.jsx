import { Fragment } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Card from '../common/Card.jsx';
import Page from '../common/Page.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import LinkRow from '../library/LinkRow.jsx';
import { CREDITS } from './credits.js';

const CreditsScreen = () => {
  const { type } = useTheme();
  return (
    <Page title="Credits">
      {Object.entries(CREDITS).map(([heading, credits]) => (
        <Fragment key={heading}>
          <SectionTitle>{heading}</SectionTitle>
          {credits.map(({ title, text, url }) => (
            <Card key={title} list>
              <LinkRow title={title} url={url} />
              <Text style={[type.muted, { paddingBottom: space.m }]}>{text}</Text>
            </Card>
          ))}
        </Fragment>
      ))}
    </Page>
  );
};

export default CreditsScreen;
