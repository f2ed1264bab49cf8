import { t } from '@lingui/core/macro';
import { contradictedKcal } from '../../model/meals/label.js';
import { freeName, namesakeOf } from '../../model/recipes/names.js';
import { currentFormat } from '../common/format.js';
import { ask } from '../common/question.js';
import { personalFoods } from './personalFoods.js';

/** Resolves to false when the person goes back to correct kcal that the macronutrients contradict. */
export const confirmKcal = async (values) => {
  const expected = contradictedKcal(values);
  if (expected == null) return true;
  const { showsEnergy, energy } = currentFormat();
  const stated = energy(values.kcal);
  const workedOut = energy(expected);
  const answer = await ask(
    showsEnergy
      ? {
          title: t`Is ${stated} right?`,
          text: t`The protein, carbs and fat that you entered come to about ${workedOut}.`,
          answers: { keep: t`Keep ${stated}` },
        }
      : {
          title: t`Is the energy right?`,
          text: t`It does not match the protein, carbs and fat that you entered.`,
          answers: { keep: t`Keep it` },
        },
  );
  return answer != null;
};

/** Search could not tell two foods of one name apart. */
const settleName = async (label, ownId) => {
  const others = personalFoods()
    .ownFoods.filter((food) => !food.recipe && food.id !== ownId)
    .map(({ id, nameEn }) => ({ id, name: nameEn }));
  const namesake = namesakeOf(label.name, others);
  if (!namesake) return label;
  const takenName = namesake.name;
  const name = freeName(label.name, others);
  const answer = await ask({
    title: t`${takenName} is in My foods already`,
    text: t`Replacing it changes no meal that you have saved.`,
    answers: { both: t`Keep both, this one as ${name}`, replace: t`Replace it` },
  });
  return answer && (answer === 'both' ? { ...label, name } : { ...label, replacesId: namesake.id });
};

/** The label once its questions are answered, with `replacesId` if it takes a food's place; null to go back. */
export const settleLabel = async (label, ownId = null) => {
  if (!(await confirmKcal(label))) return null;
  return label.keep ? settleName(label, ownId) : label;
};
