import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** Detection takes most of the time of an import. This sample holds a film of about 1,000 cues. */
const DETECTION_SAMPLE_BYTES = 80 * 1024;

/** chardet also names these encodings, which the WHATWG Encoding Standard does not decode. */
const UNSUPPORTED_ENCODING = /^(UTF-32|ISO-2022-(KR|CN))/;

export function decodeText(bytes: Uint8Array): string {
  const encodings = analyse(bytes.subarray(0, DETECTION_SAMPLE_BYTES))
    .map((match) => match.name)
    .filter((name) => !UNSUPPORTED_ENCODING.test(name));
  // chardet ranks ISO-8859-2 above UTF-8 for a short UTF-8 file with few accents.
  const unicodeEncoding = encodings.find((name) => name.startsWith('UTF-'));
  return legacyHookDecode(bytes, unicodeEncoding ?? encodings[0]);
}
