// Builds MP3 streams with real headers and filler for audio, and reads QuickTime files back.

const STREAM_FORMATS = {
  44_100: { versionByte: 0xfb, rateBits: 0, samplesPerFrame: 1152, tagOffset: 36 },
  22_050: { versionByte: 0xf3, rateBits: 0, samplesPerFrame: 576, tagOffset: 21 },
  8000: { versionByte: 0xe3, rateBits: 2, samplesPerFrame: 576, tagOffset: 21 },
};
const BITRATE_INDICES = {
  1152: { 32: 1, 64: 5, 128: 9 },
  576: { 32: 4, 64: 8, 128: 12 },
};

function createFrame({ sampleRate = 44_100, kilobits = 128, paddingBytes = 0, filler = 0 }) {
  const { versionByte, rateBits, samplesPerFrame } = STREAM_FORMATS[sampleRate];
  const sizeBytes = Math.floor((samplesPerFrame * kilobits * 125) / sampleRate) + paddingBytes;
  const bitrateIndex = BITRATE_INDICES[samplesPerFrame][kilobits];
  const frame = Buffer.alloc(sizeBytes, filler);
  frame.set([0xff, versionByte, (bitrateIndex << 4) | (rateBits << 2) | (paddingBytes << 1), 0]);
  return frame;
}

export function createVariableFrames(frameCount, sampleRate = 44_100) {
  return Array.from({ length: frameCount }, (_, index) =>
    createFrame({ sampleRate, kilobits: [32, 128, 64][index % 3], filler: index % 251 }),
  );
}

/** At 128 kbit/s and 44.1 kHz a frame averages 417 + 47/49 bytes. */
export function createConstantFrames(frameCount) {
  return Array.from({ length: frameCount }, (_, index) =>
    createFrame({ paddingBytes: index % 49 < 47 ? 1 : 0, filler: index % 251 }),
  );
}

/** Declares an encoder delay of 576 samples and a padding of 1,000. */
export function createInfoFrame(signature, frameCount, sampleRate = 44_100) {
  const { tagOffset } = STREAM_FORMATS[sampleRate];
  const frame = createFrame({ sampleRate });
  frame.write(signature, tagOffset);
  frame.writeUInt32BE(0b1111, tagOffset + 4);
  frame.writeUInt32BE(frameCount, tagOffset + 8);
  frame.write('LAME3.100', tagOffset + 120);
  frame.writeUIntBE((576 << 12) | 1000, tagOffset + 141, 3);
  return frame;
}

/** The picture's bytes are valid MP3 frames, which only a reader that skips the tag ignores. */
export function createId3TagWithCoverArt() {
  const picture = Buffer.concat(createConstantFrames(1000));
  const sizeField = [21, 14, 7, 0].map((shift) => (picture.length >> shift) & 0x7f);
  return Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from(sizeField), picture]);
}

export function createApeTag(itemBytes) {
  const tag = Buffer.alloc(32 + itemBytes + 32, 'x');
  tag.write('APETAGEX');
  tag.writeUInt32LE(itemBytes + 32, 12);
  tag.writeUInt32LE(0xa000_0000, 20);
  return tag;
}

export function createSource(parts) {
  const bytes = Buffer.concat(parts);
  return {
    readBytes: jest.fn(async (offset, byteCount) => bytes.subarray(offset, offset + byteCount)),
    yieldControl: jest.fn(async () => {}),
  };
}

export function findAtom(bytes, path) {
  const [type, ...childPath] = path.split('/');
  for (let offset = 0; offset < bytes.length; offset += bytes.readUInt32BE(offset)) {
    if (bytes.toString('latin1', offset + 4, offset + 8) !== type) continue;
    const content = bytes.subarray(offset + 8, offset + bytes.readUInt32BE(offset));
    return childPath.length > 0 ? findAtom(content, childPath.join('/')) : content;
  }
  throw new Error(`Atom not found: ${type}`);
}

/** Reads the 32-bit fields that follow an atom's version and flags. */
export function readFields(bytes, path) {
  const content = findAtom(bytes, path);
  return Array.from({ length: content.length / 4 - 1 }, (_, index) =>
    content.readUInt32BE(4 + index * 4),
  );
}

/** Locates every frame through the sample table, as a player does. */
export function readMovieFrames(movie) {
  const readTable = (type) => readFields(movie, `moov/trak/mdia/minf/stbl/${type}`);
  const frameSizes = readTable('stsz').slice(2);
  const chunkRuns = readTable('stsc').slice(1);
  const frames = [];
  readTable('stco')
    .slice(1)
    .forEach((chunkOffset, chunkIndex) => {
      if (chunkRuns[3] === chunkIndex + 1) chunkRuns.splice(0, 3);
      for (let count = 0, offset = chunkOffset; count < chunkRuns[1]; count++) {
        const frame = movie.subarray(offset, offset + frameSizes[frames.length]);
        frames.push(frame);
        offset += frame.length;
      }
    });
  return frames;
}
