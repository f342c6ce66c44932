import { getItemStatus } from '../itemStatus';

const ITEM = { available: true, downloaded: true, sentenceCount: 0, segStatus: 'none' };
const IDLE = { analysisStatus: 'idle', analysisProgress: 0, isDownloading: false };

test.each([
  ['an item that was never analyzed', 'unsegmented', {}, {}],
  ['an analyzed item without sentences', 'noSpeech', { segStatus: 'ready' }, {}],
  ['a missing file with sentences', 'unavailable', { available: false, sentenceCount: 5 }, {}],
  ['a cloud file with sentences', 'notDownloaded', { downloaded: false, sentenceCount: 5 }, {}],
  ['a cloud file in transit', 'downloading', { downloaded: false }, { isDownloading: true }],
  ['a copy that has just started', 'copying', {}, { copyProgress: 0 }],
  ['a subtitled item that failed', 'segmented', { sentenceCount: 5 }, { analysisStatus: 'failed' }],
])('%s has the status %s', (_description, expectedKind, item, activity) => {
  expect(getItemStatus({ ...ITEM, ...item }, { ...IDLE, ...activity }).kind).toBe(expectedKind);
});
