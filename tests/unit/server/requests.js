import { startServer } from '../../support/server.js';

/** Starts the real server for one test, with `post(path, body, headers)`; a string goes as it is. */
export const serverFor = async (t, settings) => {
  const server = await startServer(settings);
  t.after(server.stop);
  const post = async (path, body, headers = {}) => {
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, json: await response.json() };
  };
  return { ...server, post };
};

export const feedbackPost = (fields = {}) => ({
  id: 'first',
  text: 'The Month view is handy.',
  screen: 'Month',
  appVersion: '0.1.0',
  createdAt: '2027-01-06T08:00:00.000Z',
  ...fields,
});
