import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { AppState } from 'react-native';
import { z } from 'zod';
import { bodyWeightField, bodyWeightText } from '../../model/diary/bodyWeight.js';
import { glassField, waterText } from '../../model/diary/waterAmount.js';
import { fieldText, readNumber } from '../../model/basics/numbers.js';
import { stepGoalField } from '../../model/diary/stepGoal.js';
import { setBodyWeight } from '../../model/storage/bodyWeight.js';
import { changeSettings } from '../../model/storage/settings.js';
import { perform } from '../common/diary.js';
import { showNotice } from '../common/notice.js';
import { problemText } from '../language/problems/index.js';
import { saveSettings } from './settings.js';

/**
 * The settings that are typed: each one's `text` as stored, `fieldIn(unit)` to read it and the job that stores it.
 * One with `units` has its `unit` in the setting `unitName`.
 */
export const typedSettings = ({ weightKg, weightUnit, stepGoal, glassMl, waterUnit }) => ({
  weight: {
    title: t`Body weight`,
    says: {
      saved: t`Body weight saved`,
      savedAs: (amount) => t`Body weight saved as ${amount}`,
      removed: t`Body weight removed`,
      failed: t`Body weight was not saved.`,
      refused: t`Body weight was not changed.`,
    },
    text: bodyWeightText(weightKg, weightUnit),
    fieldIn: bodyWeightField,
    unit: weightUnit,
    unitName: 'weightUnit',
    units: { kg: 'kg', lb: 'lb' },
    store: setBodyWeight,
  },
  stepGoal: {
    title: t`Step goal`,
    says: {
      saved: t`Step goal saved`,
      removed: t`Step goal removed`,
      failed: t`Step goal was not saved.`,
      refused: t`Step goal was not changed.`,
    },
    text: fieldText(stepGoal),
    fieldIn: () => stepGoalField,
    store: (session, steps) => changeSettings(session, { stepGoal: steps }),
  },
  glass: {
    title: t`Glass size`,
    says: {
      saved: t`Glass size saved`,
      savedAs: (amount) => t`Glass size saved as ${amount}`,
      failed: t`Glass size was not saved.`,
      refused: t`Glass size was not changed.`,
    },
    text: waterText(glassMl, waterUnit),
    fieldIn: glassField,
    unit: waterUnit,
    unitName: 'waterUnit',
    units: { ml: 'ml', oz: 'fl oz' },
    store: (session, ml) => changeSettings(session, { glassMl: ml }),
  },
});

/**
 * A form of one field, `typed`, that is stored when the field, the screen or the app is left.
 * Not while typing: a first weight fills in earlier activities, and 20 is on the way to 200.
 */
export const useTypedSetting = ({ says, text, fieldIn, unit, unitName, units, store }) => {
  const form = useForm({
    values: { typed: text },
    resolver: zodResolver(z.object({ typed: fieldIn(unit) })),
    // Or a refused value would pull the focus back each time that the field is left.
    shouldFocusError: false,
  });
  // Leaving the screen also leaves the field, and the two must store once.
  const settled = useRef(text);
  useEffect(() => {
    settled.current = text;
  }, [text]);

  // Until the screen is left, the number last typed may still get its unit, and what storing it wrote may be redone.
  const visit = useRef({});
  const storeValue = async (session, value) => {
    visit.current.written = await store(session, value, visit.current.written);
  };

  const commit = async (onRefused) => {
    const typed = form.getValues('typed');
    if (typed === settled.current) return;
    const before = settled.current;
    settled.current = typed;
    visit.current.number = readNumber(typed).value;
    let stored = false;
    await form.handleSubmit(async ({ typed: value }) => {
      const done = value == null ? says.removed : says.saved;
      stored = await perform((session) => storeValue(session, value), { done, failed: says.failed });
    }, onRefused)();
    if (!stored) settled.current = before;
  };

  /** A number that was just typed keeps its digits, if it can be meant in that unit. Any other is converted. */
  const changeUnit = async (chosen) => {
    if (chosen === unit) return;
    const typed = form.getValues('typed');
    const number = readNumber(typed).value;
    const { data: value } = fieldIn(chosen).safeParse(typed);
    if (value == null || (typed === settled.current && number !== visit.current.number)) {
      await commit();
      visit.current.number = null;
      await saveSettings({ [unitName]: chosen });
      return;
    }
    const job = async (session) => {
      await changeSettings(session, { [unitName]: chosen });
      await storeValue(session, value);
    };
    const done = says.savedAs(`${typed.trim()} ${units[chosen]}`);
    if (!(await perform(job, { done, failed: says.failed }))) return;
    settled.current = typed;
    visit.current.number = number;
    form.clearErrors();
  };

  const leave = useRef(null);
  useEffect(() => {
    leave.current = () => commit(({ typed }) => showNotice(`${says.refused} ${problemText(typed.message)}`));
  });
  useFocusEffect(
    useCallback(() => {
      const appState = AppState.addEventListener('change', (state) => state !== 'active' && leave.current());
      return () => {
        appState.remove();
        leave.current().then(() => (visit.current = {}));
      };
    }, []),
  );

  return { control: form.control, commit: () => commit(), changeUnit };
};
