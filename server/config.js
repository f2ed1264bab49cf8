import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const count = (usual) => z.coerce.number().int().min(1).default(usual);

const Environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8787),
    DATA_DIR: z.string().default(fileURLToPath(new URL('../data', import.meta.url))),
    TRUST_PROXY: z.string().default('loopback'),
    RATE_LIMIT: count(300),
    LLM_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
    LLM_CONCURRENCY: count(2),
    LLM_CALLS_PER_MINUTE: count(120),
    // Leaves the built-in parser and the network their share of the app's 8 s.
    LLM_TIMEOUT_MS: count(6500),
  })
  .refine((env) => !env.LLM_BASE_URL === !env.LLM_MODEL, 'Set both LLM_BASE_URL and LLM_MODEL, or neither.');

/** The server's settings. An empty variable counts as not set. */
export const readConfig = (env) => {
  const checked = Environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (!checked.success) throw new Error(z.prettifyError(checked.error));
  return checked.data;
};
