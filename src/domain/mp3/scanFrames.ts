import { hasSameFormat, parseFrameHeader } from './frameHeader';
import { getTagSize, hasSignature, parseInfoFrame } from './tags';
import type { FrameHeader, InfoFrame, Mp3Problem, Mp3Source } from './types';

const SLICE_BYTES = 256 * 1024;
/** A header pattern occurs by chance in other data; this many in a chain do not. */
const SYNC_FRAME_COUNT = 3;
/** Holds `SYNC_FRAME_COUNT` frames of the maximum size, 1,441 bytes. */
const LOOKAHEAD_BYTES = 8 * 1024;
/** Android's player also gives up after this many bytes without a frame. */
const MAXIMUM_UNRECOGNIZED_BYTES = 128 * 1024;

export interface AudioFrame {
  offset: number;
  header: FrameHeader;
}

type ScanResult =
  | { ok: true; format: FrameHeader; infoFrame: InfoFrame | null }
  | { ok: false; problem: Mp3Problem };

function startsFrameChain(bytes: Uint8Array, offset: number, header: FrameHeader): boolean {
  let nextOffset = offset + header.sizeBytes;
  for (let count = 1; count < SYNC_FRAME_COUNT; count++) {
    const nextHeader = parseFrameHeader(bytes, nextOffset);
    if (!nextHeader || !hasSameFormat(nextHeader, header)) return false;
    nextOffset += nextHeader.sizeBytes;
  }
  return true;
}

/**
 * Calls `visitFrame` for each complete audio frame in file order, until it returns 'stop'. Tags,
 * zero padding, damaged stretches and a truncated last frame are skipped, as a decoder skips them.
 */
export async function scanFrames(
  source: Mp3Source,
  visitFrame: (frame: AudioFrame, infoFrame: InfoFrame | null) => 'continue' | 'stop',
): Promise<ScanResult> {
  let format: FrameHeader | null = null;
  let infoFrame: InfoFrame | null = null;
  let previousFrameEnd = -1;
  let unrecognizedByteCount = 0;
  let sliceOffset = 0;
  let isLastSlice = false;

  while (!isLastSlice) {
    if (sliceOffset > 0) await source.yieldControl();
    const bytes = await source.readBytes(sliceOffset, SLICE_BYTES + LOOKAHEAD_BYTES);
    // An MP4 or QuickTime file, such as an earlier rewrite, can contain MP3 frames.
    if (sliceOffset === 0 && hasSignature(bytes, 4, 'ftyp')) break;
    isLastSlice = bytes.length < SLICE_BYTES + LOOKAHEAD_BYTES;
    const endIndex = isLastSlice ? bytes.length : SLICE_BYTES;

    let index = 0;
    while (index < endIndex) {
      if (bytes[index] === 0) {
        index++;
        continue;
      }
      const offset = sliceOffset + index;
      const header = parseFrameHeader(bytes, index);
      const continuesStream =
        header && format && offset === previousFrameEnd && hasSameFormat(header, format);

      if (!header || !(continuesStream || startsFrameChain(bytes, index, header))) {
        const tagSize = getTagSize(bytes, index);
        if (tagSize === 0 && ++unrecognizedByteCount > MAXIMUM_UNRECOGNIZED_BYTES) {
          return { ok: false, problem: format ? 'unrecognizedData' : 'notMp3' };
        }
        index += Math.max(1, tagSize);
        continue;
      }
      if (index + header.sizeBytes > bytes.length) break;
      if (format && !hasSameFormat(header, format)) return { ok: false, problem: 'mixedFormats' };

      const isFirstFrame = previousFrameEnd < 0;
      if (isFirstFrame) {
        infoFrame = parseInfoFrame(bytes.subarray(index, index + header.sizeBytes), header);
      }
      if (!isFirstFrame || !infoFrame) {
        format ??= header;
        if (visitFrame({ offset, header }, infoFrame) === 'stop') {
          return { ok: true, format, infoFrame };
        }
      }
      index += header.sizeBytes;
      previousFrameEnd = sliceOffset + index;
    }
    sliceOffset += index;
  }
  return format ? { ok: true, format, infoFrame } : { ok: false, problem: 'notMp3' };
}
