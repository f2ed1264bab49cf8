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

const THEMES = { system: 'System', light: 'Light', dark: 'Dark' };
const ENERGY_UNITS = { kcal: 'kcal', kJ: 'kJ', hidden: 'Hidden' };
const SALT_UNITS = { salt: 'Salt (g)', sodium: 'Sodium (mg)' };

const SettingsScreen = () => {
  const { type } = useTheme();
  const settings = useSettings();
  const { weight, stepGoal, glass } = typedSettings(settings);
  const choiceOf = (name) => ({ value: settings[name], onChange: (value) => saveSettings({ [name]: value }) });
  return (
    <Page title="Settings">
      <LanguageLink />
      <Card title="Appearance">
        <Choice label="Theme" options={THEMES} {...choiceOf('theme')} />
      </Card>
      <Card title="Weight and steps">
        <SettingField
          setting={weight}
          unitLabel="Weight unit"
          hint="Optional, and used only for calories out. A first weight fills in earlier activities; a later change rewrites none."
        />
        <WeightCorrection />
        <SettingField setting={stepGoal} whole hint="Leave it blank for no goal." />
      </Card>
      <Card title="Units and week">
        <SettingField
          setting={glass}
          unitLabel="Water unit"
          whole={settings.waterUnit === 'ml'}
          hint="What “+ Glass” on Home adds."
        />
        <Choice label="Show food energy as" options={ENERGY_UNITS} {...choiceOf('energyUnit')} />
        {settings.energyUnit === 'hidden' && (
          <Text style={type.muted}>
            No calorie figure is shown or spoken. Meals keep their grades, and nothing is removed from the diary.
          </Text>
        )}
        <Choice label="Show salt as" options={SALT_UNITS} {...choiceOf('saltUnit')} />
        <WeekStartChoice {...choiceOf('weekStart')} />
      </Card>
      <Card list>
        <ToggleRow
          title="Parse on this device only"
          label="Parse on this device only"
          detail="Otherwise, when you tap Parse online, the text of that meal is sent to the app’s server, which may pass it to a language model. Nothing else from your diary is sent."
          {...choiceOf('parseOnDeviceOnly')}
        />
      </Card>
      <SettingsLinks />
      <Card title={`Version ${APP_VERSION}`}>
        <Text style={type.muted}>
          This app is in public beta, so some things may change or not work yet. The feedback button on every screen
          reaches the developer.
        </Text>
      </Card>
    </Page>
  );
};

export default SettingsScreen;
