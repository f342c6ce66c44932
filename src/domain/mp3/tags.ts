import { FRAME_HEADER_BYTES } from './frameHeader';
import type { FrameHeader, InfoFrame } from './types';

const ID3V1_BYTES = 128;
const ID3V2_HEADER_BYTES = 10;
const APE_HEADER_BYTES = 32;
const VBRI_OFFSET = 36;
/** The optional fields of a Xing frame by flag bit: frame count, byte count, table and quality. */
const XING_FIELD_BYTES = [4, 4, 100, 4];
const GAPLESS_ENCODERS = ['LAME', 'Lavf', 'Lavc'];
const GAPLESS_FIELD_OFFSET = 21;
/** Every Layer III decoder delays its output by this many samples. */
const DECODER_DELAY_SAMPLES = 529;

export function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  for (let index = 0; index < signature.length; index++) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}

/** Reads a big-endian integer whose digits are the low `bitsPerByte` bits of each byte. */
function readInteger(bytes: Uint8Array, bitsPerByte = 8): number {
  const base = 2 ** bitsPerByte;
  return bytes.reduce((value, byte) => value * base + (byte % base), 0);
}

/** Returns the size of the ID3 or APE tag that starts at `offset`, or 0 when none does. */
export function getTagSize(bytes: Uint8Array, offset: number): number {
  if (hasSignature(bytes, offset, 'ID3') && bytes[offset + 3] >= 2 && bytes[offset + 3] <= 4) {
    const footerBytes = bytes[offset + 5] & 0x10 ? ID3V2_HEADER_BYTES : 0;
    const bodyBytes = readInteger(bytes.subarray(offset + 6, offset + ID3V2_HEADER_BYTES), 7);
    return ID3V2_HEADER_BYTES + bodyBytes + footerBytes;
  }
  if (hasSignature(bytes, offset, 'APETAGEX')) {
    const isHeader = (bytes[offset + 23] & 0x20) !== 0;
    const sizeField = Uint8Array.from(bytes.subarray(offset + 12, offset + 16)).reverse();
    return APE_HEADER_BYTES + (isHeader ? readInteger(sizeField) : 0);
  }
  return hasSignature(bytes, offset, 'TAG') ? ID3V1_BYTES : 0;
}

function getSideInformationSize({ samplesPerFrame, channelCount }: FrameHeader): number {
  if (samplesPerFrame === 1152) return channelCount === 1 ? 17 : 32;
  return channelCount === 1 ? 9 : 17;
}

/** Returns null when `frame` holds audio. */
export function parseInfoFrame(frame: Uint8Array, header: FrameHeader): InfoFrame | null {
  const untrimmed = { leadingSampleCount: 0, trailingSampleCount: 0 };
  if (hasSignature(frame, VBRI_OFFSET, 'VBRI')) {
    return { hasSeekTable: true, frameCount: null, ...untrimmed };
  }

  const tagOffset = FRAME_HEADER_BYTES + getSideInformationSize(header);
  const hasSeekTable = hasSignature(frame, tagOffset, 'Xing');
  if (!hasSeekTable && !hasSignature(frame, tagOffset, 'Info')) return null;

  const flags = frame[tagOffset + 7];
  const fieldsOffset = tagOffset + 8;
  const frameCount = flags & 1 ? readInteger(frame.subarray(fieldsOffset, fieldsOffset + 4)) : null;
  const encoderOffset = XING_FIELD_BYTES.reduce(
    (offset, fieldBytes, bit) => (flags & (1 << bit) ? offset + fieldBytes : offset),
    fieldsOffset,
  );
  if (!GAPLESS_ENCODERS.some((name) => hasSignature(frame, encoderOffset, name))) {
    return { hasSeekTable, frameCount, ...untrimmed };
  }

  // Two 12-bit sample counts: the encoder's delay, then its padding.
  const gaplessOffset = encoderOffset + GAPLESS_FIELD_OFFSET;
  const gaplessField = readInteger(frame.subarray(gaplessOffset, gaplessOffset + 3));
  return {
    hasSeekTable,
    frameCount,
    leadingSampleCount: (gaplessField >> 12) + DECODER_DELAY_SAMPLES,
    trailingSampleCount: Math.max(0, (gaplessField & 0xfff) - DECODER_DELAY_SAMPLES),
  };
}
