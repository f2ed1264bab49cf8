import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { AppState } from 'react-native';
import { z } from 'zod';
import { bodyWeightField, bodyWeightText } from '../../model/diary/bodyWeight.js';
import { glassField, waterText } from '../../model/diary/waterAmount.js';
import { fieldText } from '../../model/basics/numbers.js';
import { stepGoalField } from '../../model/diary/stepGoal.js';
import { setBodyWeight } from '../../model/storage/bodyWeight.js';
import { changeSettings } from '../../model/storage/settings.js';
import { perform } from '../common/diary.js';
import { showNotice } from '../common/notice.js';

/** The settings that are typed: each one's `text` as stored, the `field` that reads it and the job that stores it. */
export const typedSettings = ({ weightKg, weightUnit, stepGoal, glassMl, waterUnit }) => ({
  weight: {
    title: 'Body weight',
    text: bodyWeightText(weightKg, weightUnit),
    field: bodyWeightField(weightUnit),
    store: setBodyWeight,
  },
  stepGoal: {
    title: 'Step goal',
    text: fieldText(stepGoal),
    field: stepGoalField,
    store: (session, steps) => changeSettings(session, { stepGoal: steps }),
  },
  glass: {
    title: 'Glass size',
    text: waterText(glassMl, waterUnit),
    field: glassField(waterUnit),
    store: (session, ml) => changeSettings(session, { glassMl: ml }),
  },
});

/**
 * A form of one field, `typed`, that is stored when the field, the screen or the app is left.
 * Not while typing: a first weight fills in earlier activities, and 20 is on the way to 200.
 */
export const useTypedSetting = ({ title, text, field, store }) => {
  const form = useForm({
    values: { typed: text },
    resolver: zodResolver(z.object({ typed: field })),
    // Or a refused value would pull the focus back each time that the field is left.
    shouldFocusError: false,
  });
  // Leaving the screen also leaves the field, and the two must store once.
  const settled = useRef(text);
  useEffect(() => {
    settled.current = text;
  }, [text]);

  const commit = async (onRefused) => {
    const typed = form.getValues('typed');
    if (typed === settled.current) return;
    const before = settled.current;
    settled.current = typed;
    let stored = false;
    await form.handleSubmit(async ({ typed: value }) => {
      const done = `${title} ${value == null ? 'removed' : 'saved'}`;
      stored = await perform((session) => store(session, value), { done, failed: `${title} was not saved.` });
    }, onRefused)();
    if (!stored) settled.current = before;
  };

  const leave = useRef(null);
  useEffect(() => {
    leave.current = () => commit(({ typed }) => showNotice(`${title} was not changed. ${typed.message}`));
  });
  useFocusEffect(
    useCallback(() => {
      const appState = AppState.addEventListener('change', (state) => state !== 'active' && leave.current());
      return () => {
        appState.remove();
        leave.current();
      };
    }, []),
  );

  return { control: form.control, commit: () => commit() };
};
