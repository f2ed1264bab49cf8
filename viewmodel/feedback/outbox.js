import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { newId } from '../../model/device/ids.js';
import { serverAddress } from '../../model/network/address.js';
import { postFeedback } from '../../model/network/api.js';
import { loadFeedback, setFeedbackState } from '../../model/storage/feedback.js';
import { APP_VERSION } from '../common/appVersion.js';
import { perform, readDiary, writeDiary } from '../common/diary.js';
import { showFailure, showNotice } from '../common/notice.js';
import { isOnline, isWorthTrying, onReconnect } from '../common/online.js';
import { standingQuery } from '../common/queries.js';

const OUTBOX = standingQuery('outbox', () => readDiary(loadFeedback), { tables: ['FeedbackOutbox'], untilRead: [] });

/** All the feedback written on this device, oldest first. */
export const useOutbox = OUTBOX.useResult;

export const canSendFeedback = () => serverAddress() != null;

const underWay = new Set();

const isWaiting = (id) => OUTBOX.current().some((row) => row.id === id && row.state !== 'sent');

const deliver = async (row) => {
  if (!canSendFeedback() || !isWorthTrying() || underWay.has(row.id)) return;
  underWay.add(row.id);
  try {
    const { ok } = await postFeedback(row);
    // Offline, it is simply still waiting.
    if (ok || isOnline()) await writeDiary((session) => setFeedbackState(session, row.id, ok ? 'sent' : 'failed'));
  } catch (error) {
    // The server stores an id once, so sending it again does no harm.
    showFailure(t`The state of your feedback could not be stored, so it will be sent again.`, error);
  } finally {
    underWay.delete(row.id);
  }
};

const deliverWaiting = async () => {
  for (const row of OUTBOX.current()) if (isWaiting(row.id)) await deliver(row);
};

// A device says that it is connected a moment before requests get through.
const SECOND_TRY_MS = 4000;

/** Sends queued and failed feedback when the app starts, comes to the front or is back online. */
export const useFeedbackRetries = () =>
  useEffect(() => {
    let timer;
    deliverWaiting();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && deliverWaiting());
    const stopListening = onReconnect(() => {
      deliverWaiting();
      clearTimeout(timer);
      timer = setTimeout(deliverWaiting, SECOND_TRY_MS);
    });
    return () => {
      clearTimeout(timer);
      appState.remove();
      stopListening();
    };
  }, []);

/** Resolves once the feedback is stored as queued, or to false when it could not be. */
export const queueFeedback = async ({ text, mood }, screen) => {
  const createdAt = new Date().toISOString();
  const row = { id: newId(), text, mood, screen, appVersion: APP_VERSION, createdAt, state: 'queued' };
  const job = (session) => session.put('FeedbackOutbox', [row]);
  if (!(await perform(job, { failed: t`Your feedback was not saved.` }))) return false;
  showNotice(canSendFeedback() ? t`Thanks—will send when online.` : t`Kept on this device. This build cannot send it.`);
  deliver(row);
  return true;
};
