import { hasInexactSeeking } from '../hasInexactSeeking';
import { rewriteMp3 } from '../rewriteMp3';
import {
  createConstantFrames,
  createId3TagWithCoverArt,
  createInfoFrame,
  createSource,
  createVariableFrames,
} from './mp3Fixtures';

const constantFrames = createConstantFrames(2000);
const variableFrames = createVariableFrames(2000);

test.each([
  ['constant bitrate', constantFrames],
  ['constant bitrate with an Info frame', [createInfoFrame('Info', 2000), ...constantFrames]],
  ['constant bitrate after cover art', [createId3TagWithCoverArt(), ...constantFrames]],
  ['a text file', [Buffer.from('Not audio.')]],
  ['an empty file', []],
])('%s is left alone', async (_, parts) => {
  expect(await hasInexactSeeking(createSource(parts))).toBe(false);
});

test.each([
  ['variable bitrate with a Xing frame', [createInfoFrame('Xing', 2000), ...variableFrames]],
  ['variable bitrate without a Xing frame', variableFrames],
  ['variable bitrate at an MPEG-2 sample rate', createVariableFrames(100, 22_050)],
  ['a bitrate that varies only late in the file', [...constantFrames, ...variableFrames]],
  ['constant bitrate with a Xing table', [createInfoFrame('Xing', 2000), ...constantFrames]],
  ['constant bitrate with a VBRI table', [createInfoFrame('VBRI', 2000), ...constantFrames]],
  [
    'constant bitrate with a tag between two joined files',
    [...constantFrames, createId3TagWithCoverArt(), ...constantFrames],
  ],
])('%s seeks inexactly', async (_, parts) => {
  expect(await hasInexactSeeking(createSource(parts))).toBe(true);
});

test('a variable-bitrate file is recognized from its first slice', async () => {
  const source = createSource(variableFrames);

  await hasInexactSeeking(source);

  expect(source.readBytes).toHaveBeenCalledTimes(1);
});

test('a rewritten file is left alone', async () => {
  const outputParts = [];
  await rewriteMp3(createSource(variableFrames), async (bytes) => void outputParts.push(bytes));

  expect(await hasInexactSeeking(createSource(outputParts))).toBe(false);
});
