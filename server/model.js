import { text as readText } from 'node:stream/consumers';
import { modelRequest } from './modelRequest.js';

const MINUTE_MS = 60000;

/** "http://host:8080" and "http://host:8080/v1" both name the usual endpoint. */
const completionsUrl = (baseUrl) => {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/+$/, '') || '/v1'}/chat/completions`;
  return url;
};

/** An error's own message may quote the answer, and with it the meal. */
const failureOf = (error) => ({ AbortError: 'too slow', SyntaxError: 'malformed' })[error.name] ?? 'unreachable';

/** One call, never retried. Resolves to `{ answer }`, not yet checked, or `{ failure }`. */
export const askModel = async ({ LLM_BASE_URL, LLM_MODEL, LLM_API_KEY, LLM_TIMEOUT_MS }, text) => {
  const deadline = new AbortController();
  const { signal } = deadline;
  const timer = setTimeout(() => deadline.abort(), LLM_TIMEOUT_MS);
  try {
    const response = await fetch(completionsUrl(LLM_BASE_URL), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(LLM_API_KEY && { Authorization: `Bearer ${LLM_API_KEY}` }) },
      body: JSON.stringify(modelRequest(LLM_MODEL, text)),
      redirect: 'error',
      signal,
    });
    // Once the headers are in, fetch holds its signal so weakly that a collection leaves the body without a deadline.
    const body = response.body ? await readText(response.body.pipeThrough(new TransformStream(), { signal })) : '';
    if (!response.ok) return { failure: `status ${response.status}` };
    return { answer: JSON.parse(JSON.parse(body)?.choices?.[0]?.message?.content ?? '') };
  } catch (error) {
    return { failure: failureOf(error) };
  } finally {
    clearTimeout(timer);
  }
};

/** `askModel` within the bounds of `config`. A call beyond them fails at once, since waiting would use up the 8 s. */
export const boundedModel = (config) => {
  let running = 0;
  let starts = [];
  return async (text) => {
    starts = starts.filter((start) => Date.now() - start < MINUTE_MS);
    if (running >= config.LLM_CONCURRENCY || starts.length >= config.LLM_CALLS_PER_MINUTE) return { failure: 'busy' };
    starts.push(Date.now());
    running += 1;
    const outcome = await askModel(config, text);
    running -= 1;
    return outcome;
  };
};
