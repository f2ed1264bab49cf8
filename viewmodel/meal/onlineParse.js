import { newId } from '../../model/device/ids.js';
import { serverAddress } from '../../model/network/address.js';
import { postMealText } from '../../model/network/api.js';
import { mergeReply } from '../../model/replies/mergeReply.js';
import { foodContext } from './foods.js';
import { isWorthTrying } from '../common/online.js';
import { currentSettings, useSettings } from '../settings/settings.js';

const sendsMealText = (settings) => !settings.parseOnDeviceOnly && serverAddress() != null;

export const useSendsMealText = () => useSettings(sendsMealText);

/**
 * Asks the server about the text that Parse has just turned into `phrases`. The device's draft is already whole,
 * so a failure changes nothing and is not shown.
 */
export const refineOnline = async (meal, phrases) => {
  const asked = meal.current();
  if (!asked.sourceText?.trim() || !sendsMealText(currentSettings()) || !isWorthTrying()) return;
  const { ok, reply } = await postMealText(asked.sourceText);
  if (!ok) return;
  const isAsAsked = (draft) => draft.sourceText === asked.sourceText && draft.parsedText === asked.parsedText;
  meal.edit((draft) => (isAsAsked(draft) ? mergeReply(draft, phrases, reply, { ...foodContext(), newId }) : draft));
};
