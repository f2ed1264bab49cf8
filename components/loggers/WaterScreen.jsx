import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { summariseDay } from '../../model/diary/daySummary.js';
import { BOTTLE_ML } from '../../model/diary/forms/water.js';
import { waterIn } from '../../model/diary/waterAmount.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { WATER, useLoggedDay } from '../../viewmodel/loggers/loggers.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import { addWaterAt } from '../../viewmodel/loggers/water.js';
import Card from '../common/Card.jsx';
import FormField from '../common/FormField.jsx';
import IconCircle from '../common/IconCircle.jsx';
import Touch from '../common/Touch.jsx';
import EarlierEntries from './EarlierEntries.jsx';
import EntryLogger from './EntryLogger.jsx';

const DayTotal = ({ day }) => {
  const { type } = useTheme();
  const format = useFormat();
  const { ml, mealMl } = day ? waterIn(format.waterUnit, summariseDay(day).water) : {};
  const [amount, inMeals] = [format.water(ml), format.water(mealMl)];
  const total = mealMl == null ? t`${amount} on this day` : t`${amount} on this day, of which ${inMeals} in meals`;
  return <Text style={[type.body, type.centred]}>{ml == null ? t`No water logged on this day` : total}</Text>;
};

const Presets = ({ when }) => {
  const { surface, type } = useTheme();
  const styles = useStyles();
  const { glassMl } = useSettings();
  const format = useFormat();
  const presets = [
    { name: t`Glass`, labelOf: (amount) => t`Add a glass, ${amount}`, icon: 'pint-outline', ml: glassMl },
    { name: t`Bottle`, labelOf: (amount) => t`Add a bottle, ${amount}`, icon: 'water', ml: BOTTLE_ML },
  ];
  return (
    <View style={styles.presets}>
      {presets.map(({ name, labelOf, icon, ml }) => (
        <Touch
          key={name}
          repeats
          label={labelOf(format.water(ml))}
          onPress={() => addWaterAt(when, ml)}
          style={[surface.card, styles.preset]}
        >
          <IconCircle category="water" icon={icon} size={48} />
          <Text style={type.title}>+ {name}</Text>
          <Text style={type.muted}>{format.water(ml)}</Text>
        </Touch>
      ))}
    </View>
  );
};

const WaterFields = ({ form }) => {
  const { fields, opened } = form;
  const day = useLoggedDay(fields.date);
  const amountOnly = opened.entry != null || opened.prefill?.ml != null;
  const ounces = fields.unit === 'oz';
  return (
    <>
      {!amountOnly && <Presets when={fields} />}
      {!opened.entry && <DayTotal day={day} />}
      <Card>
        <FormField
          control={form.control}
          name="amount"
          label={`${amountOnly ? t`Amount` : t`Custom amount`} (${ounces ? 'fl oz' : 'ml'})`}
          inputMode={ounces ? 'decimal' : 'numeric'}
        />
      </Card>
      <EarlierEntries opened={form.opened} kind="water" entries={day?.water} />
    </>
  );
};

const WaterScreen = () => <EntryLogger logger={WATER} Fields={WaterFields} />;

const useStyles = makeStyles(({ largeText }) => ({
  presets: { flexDirection: largeText ? 'column' : 'row', gap: space.m },
  preset: { flex: largeText ? undefined : 1, alignItems: 'center', gap: space.xs, padding: space.l },
}));

export default WaterScreen;
