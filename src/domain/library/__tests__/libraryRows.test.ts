import { createTestLibrary } from '../../../test-utils/createTestLibrary';
import { listVisibleRows } from '../libraryRows';
import { listMoveDestinations } from '../planMoves';

const library = createTestLibrary({
  folders: [
    { id: 'course' },
    { id: 'unit', parentId: 'course' },
    { id: 'empty' },
    { id: 'films', kind: 'linked' },
  ],
  items: [
    { id: 'intro', folderId: 'course', durationMs: 1000 },
    { id: 'drill', folderId: 'unit', durationMs: 2000 },
    { id: 'unknown', folderId: 'unit', durationMs: null },
  ],
});
const listKeys = (...expandedIds) =>
  listVisibleRows(library, new Set(expandedIds)).map((row) => row.key);

test('an expanded folder lists its folders before its items', () => {
  expect(listKeys('course')).toEqual(['course', 'unit', 'intro', 'empty', 'films']);
});

test('a collapsed folder hides its expanded descendants', () => {
  expect(listKeys('unit')).toEqual(['course', 'empty', 'films']);
});

test('an expanded folder without content has an empty row', () => {
  expect(listVisibleRows(library, new Set(['empty']))[2]).toMatchObject({
    kind: 'emptyFolder',
    depth: 1,
  });
});

test("a folder's totals include its descendants", () => {
  expect(listVisibleRows(library, new Set())[0]).toMatchObject({ itemCount: 3, durationMs: 3000 });
});

test('the move destinations leave out linked folders and the moved subtree', () => {
  expect(listMoveDestinations(library.folders, 'course').map(({ folder }) => folder.id)).toEqual([
    'empty',
  ]);
});
