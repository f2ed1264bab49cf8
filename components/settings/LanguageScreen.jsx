import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { INTERFACE_LANGUAGES } from '../../locales/index.js';
import { useTheme } from '../../styles/theme.js';
import { phoneLanguage, useLanguageChoice } from '../../viewmodel/language/choice.js';
import { saveSettings } from '../../viewmodel/settings/settings.js';
import Card from '../common/Card.jsx';
import Page from '../common/Page.jsx';
import ToggleRow from '../common/ToggleRow.jsx';

const LanguageScreen = () => {
  const { type } = useTheme();
  const choice = useLanguageChoice();
  const option = (language) => ({
    role: 'radio',
    value: language === choice,
    onChange: () => saveSettings({ language }),
  });
  return (
    <Page title={t`Language`}>
      <Card list>
        <ToggleRow
          title={t`Same as this device`}
          detail={INTERFACE_LANGUAGES[phoneLanguage()].name}
          {...option(null)}
        />
        {Object.entries(INTERFACE_LANGUAGES).map(([code, { name }]) => (
          <ToggleRow key={code} divided title={name} {...option(code)} />
        ))}
      </Card>
      <Text style={type.muted}>
        {t`You can always type meals in any of these languages. Numbers, dates and times follow this device’s region.`}
      </Text>
    </Page>
  );
};

export default LanguageScreen;
