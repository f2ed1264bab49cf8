import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';
import { listedType, metOf, withKcalOut } from '../../model/diary/activities.js';
import { UNKNOWN, formatNumber } from '../../model/basics/format.js';
import { minutesField } from '../../model/diary/forms/activity.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';

const explain = (activity) => {
  if (activity.kcalOut == null) {
    return activity.weightKg == null
      ? t`This needs a body weight, which you can add in Settings.`
      : t`This needs a duration.`;
  }
  const met = formatNumber(metOf(activity), 1);
  return listedType(activity.type)
    ? t`An estimate from body weight, time and ${met} MET.`
    : t`An estimate from body weight, time and ${met} MET, the general value for this intensity.`;
};

/** The figure that saving the form would store. */
const CaloriesOut = ({ form: { fields, opened } }) => {
  const { type } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const { weightKg } = useSettings();
  if (!format.showsEnergy) return null;
  const minutes = minutesField.safeParse(fields.minutes).data ?? null;
  const activity = withKcalOut({ ...fields, minutes }, weightKg, opened.entry);
  const known = activity.kcalOut != null;
  const handleSettings = () =>
    navigation.popTo('Tabs', { screen: 'SettingsTab', params: { screen: 'Settings', pop: true } });
  return (
    <Card
      title={t`Calories out`}
      action={<Text style={type.strong}>{known ? format.energy(activity.kcalOut) : UNKNOWN}</Text>}
    >
      <Text style={type.muted}>{explain(activity)}</Text>
      {!known && activity.weightKg == null && (
        <Button kind="secondary" title={t`Open Settings`} onPress={handleSettings} />
      )}
    </Card>
  );
};

export default CaloriesOut;
