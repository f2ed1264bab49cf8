import { zodResolver } from '@hookform/resolvers/zod';
import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { formatNumber } from '../../model/basics/format.js';
import { bodyWeightText } from '../../model/diary/bodyWeight.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import { correctWeight, rightWeightForm, useWeightsUsed } from '../../viewmodel/settings/weightCorrection.js';
import Button from '../common/Button.jsx';
import FormField from '../common/FormField.jsx';
import Sheet from '../common/Sheet.jsx';
import ToggleRow from '../common/ToggleRow.jsx';
import { contentsText } from './backupWords.js';

const SHOWN_AT_FIRST = 5;

const usesOf = (used) => contentsText({ ...used, entries: used.count });

const redoTitle = ({ count }) => {
  const shown = formatNumber(count);
  return plural(count, { one: `Redo ${shown} entry`, other: `Redo ${shown} entries` });
};

const CorrectionSheet = ({ weights, onClose }) => {
  const { weightKg, weightUnit } = useSettings();
  const textOf = (kg) => bodyWeightText(kg, weightUnit);
  const [wrong, setWrong] = useState(weights.length === 1 ? weights[0] : null);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const { control, handleSubmit } = useForm({
    defaultValues: { weightKg: textOf(weightKg) },
    resolver: zodResolver(rightWeightForm(weightUnit)),
  });
  const handleRedo = handleSubmit(async (right) => {
    const weight = `${textOf(right.weightKg)} ${weightUnit}`;
    const entries = usesOf(wrong);
    const done = t`Redone with ${weight}: ${entries}`;
    if (await correctWeight(wrong.weightKg, right.weightKg, done)) onClose();
  });
  const footer = (
    <>
      <FormField control={control} name="weightKg" label={t`Right weight (${weightUnit})`} inputMode="decimal" />
      <Button
        title={wrong ? redoTitle(wrong) : t({ message: 'Redo', context: 'work out again' })}
        disabled={!wrong}
        onPress={handleRedo}
      />
    </>
  );
  return (
    <Sheet
      title={t`Correct a mistake`}
      subtitle={t`Pick the weight that was wrong. Calories out are worked out again for the activities that used it.`}
      onClose={onClose}
      footer={footer}
    >
      <View>
        {weights.slice(0, shown).map((used, index) => (
          <ToggleRow
            key={used.weightKg}
            role="radio"
            divided={index > 0}
            label={`${textOf(used.weightKg)} ${weightUnit}, ${usesOf(used)}`}
            title={`${textOf(used.weightKg)} ${weightUnit}`}
            detail={usesOf(used)}
            value={used.weightKg === wrong?.weightKg}
            onChange={() => setWrong(used)}
          />
        ))}
        {weights.length > shown && (
          <Button kind="link" title={t`Show earlier weights`} onPress={() => setShown(shown * 4)} />
        )}
      </View>
    </Sheet>
  );
};

/** A new weight rewrites no history, so this is the way to redo what a mistyped one worked out. */
const WeightCorrection = () => {
  const weights = useWeightsUsed();
  const [open, setOpen] = useState(false);
  if (!weights?.length) return null;
  return (
    <>
      <Button
        kind="link"
        title={t`Correct a mistake`}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => setOpen(true)}
      />
      {open && <CorrectionSheet weights={weights} onClose={() => setOpen(false)} />}
    </>
  );
};

export default WeightCorrection;
