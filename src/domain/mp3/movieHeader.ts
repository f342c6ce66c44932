import {
  ATOM_HEADER_BYTES,
  type ByteParts,
  countBytes,
  createAtom,
  createVersionedAtom,
  encodeAtomHeader,
  encodeText,
  encodeUint16,
  encodeUint32,
  encodeUint64,
  joinBytes,
} from './atoms';
import type { SampleTable } from './SampleTable';
import type { FrameHeader } from './types';

// The field order is that of the QuickTime File Format. Every time scale is the sample rate.

export interface Track {
  format: FrameHeader;
  sampleTable: SampleTable;
  /** The first decoded sample that is presented, and the number presented. */
  startSample: number;
  presentedSampleCount: number;
}

const TRACK_ID = 1;
const TRACK_ENABLED_IN_MOVIE = 0b11;
const DATA_IN_SAME_FILE = 1;
const NORMAL_RATE = 0x1_0000;
const FULL_VOLUME = 0x100;
const UNDETERMINED_LANGUAGE = 0x55c4;
const VARIABLE_COMPRESSION_ID = 0xfffe;
const IDENTITY_MATRIX = [0x1_0000, 0, 0, 0, 0x1_0000, 0, 0, 0, 0x4000_0000];
const MAXIMUM_32_BIT_TIME = 2 ** 31 - 1;

function createHandler(componentType: string, componentSubtype: string): ByteParts {
  const reservedFieldsAndEmptyName = new Uint8Array(13);
  const types = encodeText(componentType + componentSubtype);
  return createVersionedAtom('hdlr', {}, types, reservedFieldsAndEmptyName);
}

/** AVFoundation plays MP3 from a `.mp3` entry, and ignores it in the `mp4a` entry of an MP4. */
function createSoundDescription(format: FrameHeader): ByteParts {
  const entry = createAtom(
    '.mp3',
    encodeUint16([0, 0, 0, 1]), // Reserved; data reference index.
    encodeUint16([1, 0, 0, 0]), // Description version 1; revision; vendor.
    encodeUint16([format.channelCount, 16, VARIABLE_COMPRESSION_ID, 0]), // 16 bits; packet size.
    encodeUint16([format.sampleRate, 0]), // Fixed point.
    encodeUint32([format.samplesPerFrame, 0, 0, 2]), // Bytes per packet, frame and sample.
  );
  return createVersionedAtom('stsd', {}, encodeUint32([1]), entry);
}

function createMediaInformation({ format, sampleTable }: Track, dataOffset: number): ByteParts {
  const dataReference = createVersionedAtom('url ', { flags: DATA_IN_SAME_FILE });
  return createAtom(
    'minf',
    createVersionedAtom('smhd', {}, encodeUint16([0, 0])), // Balance; reserved.
    createHandler('dhlr', 'url '),
    createAtom('dinf', createVersionedAtom('dref', {}, encodeUint32([1]), dataReference)),
    createAtom(
      'stbl',
      createSoundDescription(format),
      ...sampleTable.encodeAtoms(format.samplesPerFrame, dataOffset),
    ),
  );
}

function createMovie(track: Track, dataOffset: number): ByteParts {
  const { format, sampleTable, startSample, presentedSampleCount } = track;
  const decodedSampleCount = sampleTable.frameCount * format.samplesPerFrame;
  const version = decodedSampleCount > MAXIMUM_32_BIT_TIME ? 1 : 0;
  const encodeTimes = version === 1 ? encodeUint64 : encodeUint32;
  const creationAndModificationTimes = encodeTimes([0, 0]);

  const movieHeader = createVersionedAtom('mvhd', { version }, [
    creationAndModificationTimes,
    encodeUint32([format.sampleRate]),
    encodeTimes([presentedSampleCount]),
    encodeUint32([NORMAL_RATE]),
    encodeUint16([FULL_VOLUME, 0, 0, 0, 0, 0]), // 10 reserved bytes.
    encodeUint32(IDENTITY_MATRIX),
    encodeUint32([0, 0, 0, 0, 0, 0, TRACK_ID + 1]), // Preview and selection times; next track ID.
  ]);
  const trackHeader = createVersionedAtom('tkhd', { version, flags: TRACK_ENABLED_IN_MOVIE }, [
    creationAndModificationTimes,
    encodeUint32([TRACK_ID, 0]),
    encodeTimes([presentedSampleCount]),
    encodeUint16([0, 0, 0, 0, 0, 0, FULL_VOLUME, 0]), // Reserved; layer; alternate group.
    encodeUint32([...IDENTITY_MATRIX, 0, 0]), // Width and height.
  ]);
  const editList = createVersionedAtom('elst', { version }, [
    encodeUint32([1]),
    encodeTimes([presentedSampleCount, startSample]),
    encodeUint32([NORMAL_RATE]),
  ]);
  const mediaHeader = createVersionedAtom('mdhd', { version }, [
    creationAndModificationTimes,
    encodeUint32([format.sampleRate]),
    encodeTimes([decodedSampleCount]),
    encodeUint16([UNDETERMINED_LANGUAGE, 0]), // Quality.
  ]);
  const media = createAtom(
    'mdia',
    mediaHeader,
    createHandler('mhlr', 'soun'),
    createMediaInformation(track, dataOffset),
  );
  const trackAtom = createAtom('trak', trackHeader, createAtom('edts', editList), media);
  return createAtom('moov', movieHeader, trackAtom);
}

/** Encodes everything in a QuickTime file that precedes the frames of its only track. */
export function encodeMovieHeader(track: Track): Uint8Array {
  const brand = encodeText('qt  ');
  const fileType = createAtom('ftyp', brand, encodeUint32([0x200]), brand);
  // The movie atom holds file offsets that depend on its own size, so it is measured first.
  const dataOffset = countBytes(fileType) + countBytes(createMovie(track, 0)) + ATOM_HEADER_BYTES;
  const dataHeader = encodeAtomHeader('mdat', track.sampleTable.byteCount);
  return joinBytes(fileType.concat(createMovie(track, dataOffset), dataHeader));
}
