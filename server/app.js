import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify from 'fastify';
import { createHmac, randomBytes } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { FeedbackPost } from '../model/basics/schemas/feedback.js';
import { MAX_MEAL_TEXT } from '../model/parsing/parseMeal.js';
import { openFeedbackStore } from './feedbackStore.js';
import { createMealParser } from './mealParser.js';

// Room for 2,000 characters of any kind, each escaped.
const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 15000;

const MealPost = z.object({
  text: z.string().refine((text) => text.length <= MAX_MEAL_TEXT, `At most ${MAX_MEAL_TEXT} characters`),
});

const validateWith =
  ({ schema }) =>
  (body) => {
    const { data, error } = schema.safeParse(body);
    return error ? { error: new Error(z.prettifyError(error)) } : { value: data };
  };

/** Clients are counted under a hash whose secret ends with the process, so not even memory keeps an address. */
const clientKeys = () => {
  const secret = randomBytes(32);
  return (request) =>
    createHmac('sha256', secret)
      .update(normalizeIP(request.ip ?? ''))
      .digest('base64');
};

const answerErrors = (log) => (error, request, reply) => {
  if (error.statusCode < 500) {
    return reply.code(error.statusCode).send({ error: STATUS_CODES[error.statusCode], message: error.message });
  }
  // The kind and the place, but not the message, which may quote the request.
  const frames = error.stack.slice(error.stack.indexOf(error.message) + error.message.length);
  log(`${request.routeOptions.url} failed: ${error.code ?? error.name}${frames}`);
  return reply.code(500).send({ error: STATUS_CODES[500] });
};

/** The server, not yet listening. `log(line)` never gets a request's text or address. */
const buildServer = async (config, log = console.error) => {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
  });
  const parse = createMealParser(config, log);
  const feedback = openFeedbackStore(config.DATA_DIR);
  app.addHook('onClose', async () => feedback.close());
  // A connection that is kept alive after its last answer would hold up a shutdown.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  app.setValidatorCompiler(validateWith);
  app.setErrorHandler(answerErrors(log));

  // Any origin may ask: there are no cookies, and nothing to read but the answer to one's own text.
  await app.register(cors, { origin: '*', methods: ['POST'], maxAge: 86400 });
  await app.register(rateLimit, { max: config.RATE_LIMIT, timeWindow: '1 minute', keyGenerator: clientKeys() });

  app.get('/health', { config: { rateLimit: false } }, async () => ({ ok: true }));
  app.post('/parse-meal', { schema: { body: MealPost } }, async ({ body }) => parse(body.text));
  app.post('/feedback', { schema: { body: FeedbackPost } }, async ({ body }) => {
    feedback.add(body);
    return { ok: true };
  });
  return app;
};

/** Starts the server with `config`, and says where. */
export const listen = async (config) => {
  const app = await buildServer(config);
  await app.listen({ host: config.HOST, port: config.PORT });
  const parser = config.LLM_MODEL ?? 'the built-in parser';
  console.log(`Server listening on ${app.listeningOrigin}, with ${parser}. Feedback goes to ${config.DATA_DIR}.`);
  return app;
};
