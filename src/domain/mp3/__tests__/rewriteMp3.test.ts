import fc from 'fast-check';

import { encodeMovieHeader } from '../movieHeader';
import { rewriteMp3 } from '../rewriteMp3';
import { SampleTable } from '../SampleTable';
import {
  createApeTag,
  createId3TagWithCoverArt,
  createInfoFrame,
  createSource,
  createVariableFrames,
  findAtom,
  readFields,
  readMovieFrames,
} from './mp3Fixtures';

const SAMPLE_TABLE = 'moov/trak/mdia/minf/stbl';
// More than one slice of the scan, and more than one chunk of the sample table.
const frames = createVariableFrames(1500);
const xingFrame = createInfoFrame('Xing', frames.length);

async function rewriteSource(source) {
  const writes = [];
  const result = await rewriteMp3(source, async (bytes) => void writes.push(bytes));
  return { result, writes, movie: Buffer.concat(writes) };
}

const rewriteParts = (parts) => rewriteSource(createSource(parts));
const encodeFrames = (frameList) => frameList.map((frame) => frame.toString('base64'));

function readEdit(movie) {
  const [, presentedSampleCount, startSample] = readFields(movie, 'moov/trak/edts/elst');
  return { startSample, presentedSampleCount };
}

describe('frames', () => {
  const insertAtMiddle = (bytes) => [...frames.slice(0, 700), bytes, ...frames.slice(700)];

  test.each([
    ['a Xing frame', [xingFrame, ...frames]],
    ['no Xing frame', frames],
    ['an ID3v2 tag with cover art', [createId3TagWithCoverArt(), xingFrame, ...frames]],
    ['an ID3v1 tag', [...frames, Buffer.from('TAG'.padEnd(128, 'x'))]],
    ['a large APE tag', [...frames, createApeTag(300_000)]],
    ['a tag between two joined files', insertAtMiddle(createId3TagWithCoverArt())],
    ['a damaged stretch', insertAtMiddle(Buffer.alloc(999, 0xff))],
    ['a partial first frame', [frames[1].subarray(100), ...frames]],
    ['a truncated last frame', [xingFrame, ...frames, frames[1].subarray(0, 100)]],
    ['trailing zeros', [...frames, Buffer.alloc(300_000)]],
  ])('the table locates every audio frame of a file with %s', async (_, parts) => {
    const { movie } = await rewriteParts(parts);

    expect(encodeFrames(readMovieFrames(movie))).toEqual(encodeFrames(frames));
  });

  test.each([255, 256, 257, 512])('the table is complete for %i frames', async (frameCount) => {
    const { movie } = await rewriteParts(frames.slice(0, frameCount));

    expect(encodeFrames(readMovieFrames(movie))).toEqual(encodeFrames(frames.slice(0, frameCount)));
  });

  test('a file truncated anywhere keeps exactly its complete frames', async () => {
    const bytes = Buffer.concat(frames.slice(0, 30));

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1000, max: bytes.length }), async (sizeBytes) => {
        const { movie } = await rewriteParts([bytes.subarray(0, sizeBytes)]);
        const keptFrames = readMovieFrames(movie);
        const audio = Buffer.concat(keptFrames);

        expect(audio.equals(bytes.subarray(0, audio.length))).toBe(true);
        expect(sizeBytes - audio.length).toBeLessThan(frames[keptFrames.length].length);
      }),
    );
  });
});

describe('timing', () => {
  test('the edit list skips the encoder and decoder delay and the padding', async () => {
    const { movie } = await rewriteParts([xingFrame, ...frames]);

    expect(readEdit(movie)).toEqual({
      startSample: 576 + 529,
      presentedSampleCount: 1500 * 1152 - 576 - 1000,
    });
  });

  test('a file without a Xing frame is not trimmed', async () => {
    const { movie } = await rewriteParts(frames);

    expect(readEdit(movie)).toEqual({ startSample: 0, presentedSampleCount: 1500 * 1152 });
  });

  test('a truncated file lasts as long as its frames, whatever its Xing frame says', async () => {
    const { result } = await rewriteParts([xingFrame, ...frames.slice(0, 100)]);

    expect(result.durationMs).toBe(Math.round((100 * 1152 - 1105) / 44.1));
  });

  test.each([22_050, 8000])('frames at %i Hz last 576 samples', async (sampleRate) => {
    const { movie } = await rewriteParts([
      createInfoFrame('Xing', 90, sampleRate),
      ...createVariableFrames(90, sampleRate),
    ]);

    expect(readFields(movie, 'moov/trak/mdia/mdhd').slice(2, 4)).toEqual([sampleRate, 90 * 576]);
    expect(readFields(movie, `${SAMPLE_TABLE}/stts`)).toEqual([1, 90, 576]);
  });

  test('a duration past 31 bits of samples is stored in 64 bits', () => {
    const sampleTable = new SampleTable();
    for (let index = 0; index < 2_000_000; index++) sampleTable.addFrame(96);
    const format = { sampleRate: 48_000, channelCount: 2, samplesPerFrame: 1152 };
    const track = { format, sampleTable, startSample: 0, presentedSampleCount: 2_304_000_000 };

    const mediaHeader = findAtom(Buffer.from(encodeMovieHeader(track)), 'moov/trak/mdia/mdhd');

    expect(mediaHeader[0]).toBe(1);
    expect(mediaHeader.readUIntBE(26, 6)).toBe(2_304_000_000);
  });
});

describe('container', () => {
  test('it has the brand and sample entry that AVFoundation needs for MP3', async () => {
    const { movie } = await rewriteParts(frames);

    expect(findAtom(movie, 'ftyp').toString('latin1', 0, 4)).toBe('qt  ');
    expect(findAtom(movie, `${SAMPLE_TABLE}/stsd`).toString('latin1', 12, 16)).toBe('.mp3');
  });

  test('the reported size is the number of bytes written', async () => {
    const { result, movie } = await rewriteParts(frames);

    expect(result.sizeBytes).toBe(movie.length);
  });
});

describe('refusals', () => {
  test.each([
    ['notMp3', []],
    ['notMp3', [Buffer.alloc(200_000, 'text')]],
    ['mixedFormats', [...frames, ...createVariableFrames(10, 22_050)]],
    ['unrecognizedData', [...frames, Buffer.alloc(200_000, 'other audio')]],
  ])('%s is reported and nothing is written (case %#)', async (problem, parts) => {
    const { result, writes } = await rewriteParts(parts);

    expect(result).toEqual({ ok: false, problem });
    expect(writes).toEqual([]);
  });
});

describe('streaming', () => {
  test('no read is larger than 1 MiB', async () => {
    const source = createSource(createVariableFrames(12_000));

    await rewriteSource(source);

    const byteCounts = source.readBytes.mock.calls.map(([, byteCount]) => byteCount);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1024 * 1024);
  });

  test('a rejection of yieldControl cancels the rewrite', async () => {
    const source = createSource(frames);
    source.yieldControl.mockResolvedValueOnce().mockRejectedValueOnce(new Error('cancelled'));

    await expect(rewriteSource(source)).rejects.toThrow('cancelled');
  });

  test('a source that shrinks after the scan fails the rewrite', async () => {
    const source = createSource(frames);
    const shrinkSource = async () => void source.readBytes.mockResolvedValue(new Uint8Array(0));

    await expect(rewriteMp3(source, shrinkSource)).rejects.toThrow('Source changed');
  });
});
