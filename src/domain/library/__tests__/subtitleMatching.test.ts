import { createTestLibrary } from '../../../test-utils/createTestLibrary';
import { createSubtitleMatcher } from '../subtitleMatching';

function createMatcher(items) {
  return createSubtitleMatcher(Object.values(createTestLibrary({ items }).items));
}

test.each([
  ['lesson1.srt', 'lesson1.mp3'],
  ['lesson1.en.srt', 'lesson1.mp3'],
  ['Lesson1.zh-CN.VTT', 'lesson1.mp3'],
  ['lesson1.en.forced.srt', 'LESSON1.MP4'],
  ['lesson1.mp3.srt', 'lesson1.mp3'],
  ['Lec\u0327on.srt', 'Le\u00e7on.mp3'],
  ['第1課.ja.srt', '第1課.m4a'],
])('%s matches %s', (subtitleName, fileName) => {
  expect(createMatcher([{ id: 'a', fileName }])(subtitleName, 'folder')?.id).toBe('a');
});

test.each([
  ['lesson1.srt', 'lesson10.mp3'],
  ['lesson10.srt', 'lesson1.mp3'],
  ['lesson1.2.srt', 'lesson1.mp3'],
  ['The.Film.Reloaded.srt', 'The.Film.mp4'],
])('%s does not match %s', (subtitleName, fileName) => {
  expect(createMatcher([{ id: 'a', fileName }])(subtitleName, 'folder')).toBeNull();
});

test('the full base name wins over one without its language tag', () => {
  expect(createMatcher([{ id: 'a' }, { id: 'a.en' }])('a.en.srt', 'folder').id).toBe('a.en');
});

describe('with equal names in two folders', () => {
  const matchSubtitle = createMatcher([
    { id: 'first', fileName: '01.mp3', folderId: 'cd1' },
    { id: 'second', fileName: '01.mp3', folderId: 'cd2' },
  ]);

  test("the item in the subtitle file's folder wins", () => {
    expect(matchSubtitle('01.srt', 'cd2').id).toBe('second');
  });

  test('a subtitle file elsewhere matches neither', () => {
    expect(matchSubtitle('01.srt', 'other')).toBeNull();
  });
});
