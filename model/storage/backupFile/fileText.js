import { problem } from '../../basics/problems.js';
import { cutShort, invalid, otherKind } from './refusals.js';

const MB = 1e6;
export const MAX_BACKUP_BYTES = 250 * MB;
const CHUNK_BYTES = 512 * 1024;
const SIGNATURE_BYTES = 16;

const garbled = () => invalid(problem('fileGarbled'), 'It is not UTF-8 text.');

// By a file's first bytes, each read as one character.
const WRONG_FILES = [
  [/^(\xff\xd8\xff|\x89PNG|GIF8|RIFF....WEBP|....ftyp)/s, () => invalid(problem('fileIsPicture'))],
  [/^(PK\x03\x04|\x1f\x8b)/, () => invalid(problem('fileIsPacked'))],
  [/^%PDF/, () => invalid(problem('fileIsPdf'))],
  [/^(\xff\xfe|\xfe\xff)?\0?\{\0/, garbled],
  [/^(?!(\xef\xbb\xbf)?\s*(\{|$))/, () => otherKind('It is not a JSON object.')],
];

const checkSize = (size) => {
  if (size <= MAX_BACKUP_BYTES) return;
  throw invalid(problem('fileTooLarge', { megabytes: Math.ceil(size / MB), max: MAX_BACKUP_BYTES / MB }));
};

/**
 * Gives a function that resolves to the next piece of a file's text, or to null at its end.
 * `read(start, length)` resolves to a Uint8Array. The file's name and type do not matter.
 */
export const openText = async ({ size, read }, onProgress) => {
  checkSize(size);
  const signature = String.fromCharCode(...(await read(0, SIGNATURE_BYTES)));
  const [, refusal] = WRONG_FILES.find(([pattern]) => pattern.test(signature)) ?? [];
  if (refusal) throw refusal();
  // A lenient decoder would restore damaged letters without a word. This one also drops a byte-order mark.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let position = 0;
  return async () => {
    const bytes = await read(position, CHUNK_BYTES);
    const stream = bytes.length > 0;
    position += bytes.length;
    onProgress(position < size ? position / size : 1);
    try {
      const text = decoder.decode(bytes, { stream });
      return stream ? text : null;
    } catch (cause) {
      throw Object.assign(stream ? garbled() : cutShort('It ends in the middle of a letter.'), { cause });
    }
  };
};
