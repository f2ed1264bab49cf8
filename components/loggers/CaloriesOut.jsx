import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';
import { listedType, metOf, withKcalOut } from '../../model/diary/activities.js';
import { UNKNOWN } from '../../model/basics/format.js';
import { minutesField } from '../../model/diary/forms/activity.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';

const explain = (activity) => {
  if (activity.kcalOut == null) {
    return activity.weightKg == null
      ? 'This needs a body weight, which you can add in Settings.'
      : 'This needs a duration.';
  }
  const general = listedType(activity.type) ? '' : ', the general value for this intensity';
  return `An estimate from body weight, time and ${metOf(activity)} MET${general}.`;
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
      title="Calories out"
      action={<Text style={type.strong}>{known ? format.energy(activity.kcalOut) : UNKNOWN}</Text>}
    >
      <Text style={type.muted}>{explain(activity)}</Text>
      {!known && activity.weightKg == null && (
        <Button kind="secondary" title="Open Settings" onPress={handleSettings} />
      )}
    </Card>
  );
};

export default CaloriesOut;
