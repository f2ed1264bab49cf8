import { datesOfMonth } from '../diary/calendar.js';
import { openWordIndex, packMonth } from '../find/wordIndex.js';
import { loadDays } from './days.js';
import { loadAllDigests } from './monthDigests.js';

// Two 32-bit hashes, so that two different meals of a lifetime are not taken for the same.
const shortened = (signature) => {
  let [one, other] = [0x811c9dc5, 0x9747b28c];
  for (let at = 0; at < signature.length; at++) {
    one = Math.imul(one ^ signature.charCodeAt(at), 0x01000193);
    other = Math.imul(other ^ (other >>> 15) ^ signature.charCodeAt(at), 0x5bd1e995);
  }
  return (one >>> 0).toString(36) + (other >>> 0).toString(36);
};

const SIGNATURES = `SELECT json_group_array(json_array(id, signature)) AS json FROM (
  SELECT id, signature FROM Meal WHERE status = 'saved' AND date BETWEEN ? AND ? AND signature <> ''
  ORDER BY date DESC, createdAt DESC, id DESC)`;

/** Raise the number when a release changes what `packMonth` writes. */
export const WORDS_DIGEST = {
  kind: 'words 1',
  make: async (session, month) => {
    const dates = datesOfMonth(month);
    const [{ json }] = await session.query(SIGNATURES, [dates[0], dates.at(-1)]);
    const sameAs = new Map(JSON.parse(json).map(([id, signature]) => [id, shortened(signature)]));
    return packMonth(await loadDays(session, dates), sameAs);
  },
};

/** The word index of the whole diary, through `read(job)`. It takes over what it can of the one `before`. */
export const loadWordIndex = async (read, before) => openWordIndex(await loadAllDigests(read, WORDS_DIGEST), before);
