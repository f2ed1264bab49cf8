import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { bodyWeightText } from '../../model/diary/bodyWeight.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import { correctWeight, rightWeightForm, useWeightsUsed } from '../../viewmodel/settings/weightCorrection.js';
import Button from '../common/Button.jsx';
import FormField from '../common/FormField.jsx';
import Sheet from '../common/Sheet.jsx';
import ToggleRow from '../common/ToggleRow.jsx';
import { contentsText, entriesText } from './backupWords.js';

const SHOWN_AT_FIRST = 5;

const usesOf = (used) => contentsText({ ...used, entries: used.count });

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
    const done = `Redone with ${textOf(right.weightKg)} ${weightUnit}: ${usesOf(wrong)}`;
    if (await correctWeight(wrong.weightKg, right.weightKg, done)) onClose();
  });
  const footer = (
    <>
      <FormField control={control} name="weightKg" label={`Right weight (${weightUnit})`} inputMode="decimal" />
      <Button title={wrong ? `Redo ${entriesText(wrong.count)}` : 'Redo'} disabled={!wrong} onPress={handleRedo} />
    </>
  );
  return (
    <Sheet
      title="Correct a mistake"
      subtitle="Pick the weight that was wrong. Calories out are worked out again for the activities that used it."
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
          <Button kind="link" title="Show earlier weights" onPress={() => setShown(shown * 4)} />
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
      <Button kind="link" title="Correct a mistake" style={{ alignSelf: 'flex-start' }} onPress={() => setOpen(true)} />
      {open && <CorrectionSheet weights={weights} onClose={() => setOpen(false)} />}
    </>
  );
};

export default WeightCorrection;
