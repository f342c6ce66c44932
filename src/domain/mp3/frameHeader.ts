import type { FrameHeader } from './types';

export const FRAME_HEADER_BYTES = 4;

const MPEG_1 = 0b11;
const LAYER_3 = 0b01;
const MONO = 0b11;

/** Indexed by the version bits: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const SAMPLE_RATES = [
  [11_025, 12_000, 8_000],
  [],
  [22_050, 24_000, 16_000],
  [44_100, 48_000, 32_000],
];
const MPEG_1_KILOBITS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KILOBITS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

/** Returns null unless an MPEG audio Layer III header with a standard bitrate is at `offset`. */
export function parseFrameHeader(bytes: Uint8Array, offset: number): FrameHeader | null {
  if (bytes[offset] !== 0xff || offset + FRAME_HEADER_BYTES > bytes.length) return null;
  const versionByte = bytes[offset + 1];
  if (versionByte >> 5 !== 0b111 || ((versionByte >> 1) & 0b11) !== LAYER_3) return null;

  const version = (versionByte >> 3) & 0b11;
  const rateByte = bytes[offset + 2];
  const kilobits = (version === MPEG_1 ? MPEG_1_KILOBITS : MPEG_2_KILOBITS)[rateByte >> 4];
  const sampleRate = SAMPLE_RATES[version][(rateByte >> 2) & 0b11];
  if (!kilobits || !sampleRate) return null;

  const samplesPerFrame = version === MPEG_1 ? 1152 : 576;
  const bitsPerSecond = kilobits * 1000;
  const paddingBytes = (rateByte >> 1) & 1;
  return {
    sampleRate,
    channelCount: bytes[offset + 3] >> 6 === MONO ? 1 : 2,
    samplesPerFrame,
    bitsPerSecond,
    sizeBytes: Math.floor((samplesPerFrame * bitsPerSecond) / 8 / sampleRate) + paddingBytes,
  };
}

export function hasSameFormat(left: FrameHeader, right: FrameHeader): boolean {
  return left.sampleRate === right.sampleRate && left.channelCount === right.channelCount;
}
