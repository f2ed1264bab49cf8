import { t } from '@lingui/core/macro';
import { create } from 'zustand';
import { problemText } from '../language/problems/index.js';

/** The one line at the foot of the screen: `{ text, failure, action: { label, run } }`. */
export const useNotice = create(() => ({ notice: null, openSheets: 0 }));

const TO_READ_MS = 4000;
const TO_ACT_MS = 8000;
let timer;

export const dismissNotice = () => {
  clearTimeout(timer);
  useNotice.setState({ notice: null });
};

export const showNotice = (text, action = null) => {
  clearTimeout(timer);
  useNotice.setState({ notice: { text, action, failure: false } });
  timer = setTimeout(dismissNotice, action ? TO_ACT_MS : TO_READ_MS);
};

export const rewordNotice = (text) => showNotice(text, useNotice.getState().notice.action);

/** For when people have moved on, where a notice would be in the way or undo the wrong thing. A failure stays. */
export const retireNotice = () => {
  if (useNotice.getState().notice?.failure === false) dismissNotice();
};

/** A failure stays until it is dismissed, and names its cause. */
export const showFailure = (text, error, retry = null) => {
  clearTimeout(timer);
  const action = retry && { label: t`Retry`, run: retry };
  useNotice.setState({ notice: { text: `${text} ${problemText(error.message)}`, action, failure: true } });
};

/** Sheets cover the page, so they show the notice themselves while they are open. */
export const countSheet = (step) => useNotice.setState(({ openSheets }) => ({ openSheets: openSheets + step }));
