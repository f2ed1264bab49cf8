import { Text } from 'react-native';
import { type } from '../../styles/shared.js';
import { APP_VERSION } from '../../viewmodel/common/appVersion.js';
import { saveSettings, useSettings } from '../../viewmodel/settings/settings.js';
import { typedSettings } from '../../viewmodel/settings/typedSettings.js';
import Card from '../common/Card.jsx';
import Choice from '../common/Choice.jsx';
import Page from '../common/Page.jsx';
import ToggleRow from '../common/ToggleRow.jsx';
import SettingField from './SettingField.jsx';
import SettingsLinks from './SettingsLinks.jsx';
import WeekStartChoice from './WeekStartChoice.jsx';

const WEIGHT_UNITS = { kg: 'kg', lb: 'lb' };
const WATER_UNITS = { ml: 'ml', oz: 'fl oz' };
const SALT_UNITS = { salt: 'Salt (g)', sodium: 'Sodium (mg)' };

// A field is keyed by its unit, so that what was typed in one unit is never read in the other.
const SettingsScreen = () => {
  const settings = useSettings();
  const { weight, stepGoal, glass } = typedSettings(settings);
  const choiceOf = (name) => ({ value: settings[name], onChange: (value) => saveSettings({ [name]: value }) });
  return (
    <Page title="Settings">
      <Card title="Weight and steps">
        <Choice label="Weight unit" options={WEIGHT_UNITS} {...choiceOf('weightUnit')} />
        <SettingField
          key={settings.weightUnit}
          setting={weight}
          unit={settings.weightUnit}
          hint="Optional, and used only for calories out. A first weight fills in earlier activities; a later change rewrites none."
        />
        <SettingField setting={stepGoal} whole hint="Leave it blank for no goal." />
      </Card>
      <Card title="Units and week">
        <Choice label="Water unit" options={WATER_UNITS} {...choiceOf('waterUnit')} />
        <SettingField
          key={settings.waterUnit}
          setting={glass}
          unit={WATER_UNITS[settings.waterUnit]}
          whole={settings.waterUnit === 'ml'}
          hint="What holding the water tile adds."
        />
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
