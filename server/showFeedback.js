// npm run feedback [-- --json]: what people sent, oldest first.
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { readConfig } from './config.js';
import { feedbackFile, openFeedbackStore } from './feedbackStore.js';

// Control characters can drive a terminal, and direction marks can reorder what it shows.
const UNSAFE = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

const harmless = (line) => line.replace(UNSAFE, (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** The text is indented, so that none of it can pass for another post's heading. */
const linesOf = ({ receivedAt, screen, appVersion, mood, text }) => [
  `${receivedAt} · ${screen} · version ${appVersion}${mood ? ` · mood ${mood} of 5` : ''}`,
  ...text.split(/\r?\n/).map((line) => `    ${line}`),
  '',
];

const readPosts = (dataDir) => {
  if (!existsSync(feedbackFile(dataDir))) return [];
  const store = openFeedbackStore(dataDir);
  const posts = store.all();
  store.close();
  return posts;
};

const { values } = parseArgs({ options: { json: { type: 'boolean' } } });
const { DATA_DIR } = readConfig(process.env);
const posts = readPosts(DATA_DIR);
const lines = values.json ? posts.map((post) => JSON.stringify(post)) : posts.flatMap(linesOf);
for (const line of lines) console.log(harmless(line));
if (posts.length === 0 && !values.json) console.log(`No feedback in ${DATA_DIR} yet.`);
