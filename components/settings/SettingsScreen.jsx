import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { APP_VERSION } from '../../viewmodel/common/appVersion.js';
import { saveSettings, useSettings } from '../../viewmodel/settings/settings.js';
import { typedSettings } from '../../viewmodel/settings/typedSettings.js';
import Card from '../common/Card.jsx';
import Choice from '../common/Choice.jsx';
import Page from '../common/Page.jsx';
import ToggleRow from '../common/ToggleRow.jsx';
import LanguageLink from './LanguageLink.jsx';
import SettingField from './SettingField.jsx';
import SettingsLinks from './SettingsLinks.jsx';
import WeekStartChoice from './WeekStartChoice.jsx';
import WeightCorrection from './WeightCorrection.jsx';

const themes = () => ({
  system: t({ message: 'System', context: 'theme' }),
  light: t({ message: 'Light', context: 'theme' }),
  dark: t({ message: 'Dark', context: 'theme' }),
});
const energyUnits = () => ({ kcal: 'kcal', kJ: 'kJ', hidden: t`Hidden` });
const saltUnits = () => ({ salt: t`Salt (g)`, sodium: t`Sodium (mg)` });

const SettingsScreen = () => {
  const { type } = useTheme();
  const settings = useSettings();
  const { weight, stepGoal, glass } = typedSettings(settings);
  const choiceOf = (name) => ({ value: settings[name], onChange: (value) => saveSettings({ [name]: value }) });
  return (
    <Page title={t`Settings`}>
      <LanguageLink />
      <Card title={t`Appearance`}>
        <Choice label={t`Theme`} options={themes()} {...choiceOf('theme')} />
      </Card>
      <Card title={t`Weight and steps`}>
        <SettingField
          setting={weight}
          unitLabel={t`Weight unit`}
          hint={t`Optional, and used only for calories out. A first weight fills in earlier activities; a later change rewrites none.`}
        />
        <WeightCorrection />
        <SettingField setting={stepGoal} whole hint={t`Leave it blank for no goal.`} />
      </Card>
      <Card title={t`Units and week`}>
        <SettingField
          setting={glass}
          unitLabel={t`Water unit`}
          whole={settings.waterUnit === 'ml'}
          hint={t`What “+ Glass” on Home adds.`}
        />
        <Choice label={t`Show food energy as`} options={energyUnits()} {...choiceOf('energyUnit')} />
        {settings.energyUnit === 'hidden' && (
          <Text
            style={type.muted}
          >{t`No calorie figure is shown or spoken. Meals keep their grades, and nothing is removed from the diary.`}</Text>
        )}
        <Choice label={t`Show salt as`} options={saltUnits()} {...choiceOf('saltUnit')} />
        <WeekStartChoice {...choiceOf('weekStart')} />
      </Card>
      <Card list>
        <ToggleRow
          title={t`Parse on this device only`}
          label={t`Parse on this device only`}
          detail={t`Otherwise, when you tap Parse online, the text of that meal is sent to the app’s server, which may pass it to a language model. Nothing else from your diary is sent.`}
          {...choiceOf('parseOnDeviceOnly')}
        />
      </Card>
      <SettingsLinks />
      <Card title={t`Version ${APP_VERSION}`}>
        <Text
          style={type.muted}
        >{t`This app is in public beta, so some things may change or not work yet. The feedback button on every screen reaches the developer.`}</Text>
      </Card>
    </Page>
  );
};

export default SettingsScreen;
