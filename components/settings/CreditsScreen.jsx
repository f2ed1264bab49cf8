import { t } from '@lingui/core/macro';
import { Fragment } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Card from '../common/Card.jsx';
import Page from '../common/Page.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import LinkRow from '../library/LinkRow.jsx';
import { creditsByHeading } from './credits.js';

const CreditsScreen = () => {
  const { type } = useTheme();
  return (
    <Page title={t`Credits`}>
      {Object.entries(creditsByHeading()).map(([heading, credits]) => (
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
