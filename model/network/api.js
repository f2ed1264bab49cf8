import { serverAddress } from './address.js';

const TIMEOUT_MS = 8000;

/** Resolves to `{ ok: true, reply }`, or `{ ok: false }` with a non-2xx `status`, or a timeout's or network's `error`. */
const post = async (path, body, readReply) => {
  try {
    const response = await fetch(serverAddress() + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      credentials: 'omit',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) return { ok: false, status: response.status };
    return { ok: true, reply: await readReply(response) };
  } catch (error) {
    return { ok: false, error };
  }
};

export const postMealText = (text) => post('/parse-meal', { text }, (response) => response.json());

export const postFeedback = ({ id, text, mood, screen, appVersion, createdAt }) =>
  post('/feedback', { id, text, screen, appVersion, createdAt, mood: mood ?? undefined }, (response) =>
    response.text(),
  );
