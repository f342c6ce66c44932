import { createTestLibrary } from '../../../test-utils/createTestLibrary';
import { findContinueItem, findNextAvailableItem, searchItems } from '../itemQueries';

describe('findNextAvailableItem', () => {
  const { items } = createTestLibrary({
    items: [
      { id: 'a' },
      { id: 'b', available: false },
      { id: 'c' },
      { id: 'd', folderId: 'other' },
    ],
  });

  test('skips an unavailable item', () => {
    expect(findNextAvailableItem(items, 'a').id).toBe('c');
  });

  test('does not leave the folder', () => {
    expect(findNextAvailableItem(items, 'c')).toBeNull();
  });
});

describe('findContinueItem', () => {
  test('is the available item played last', () => {
    const { items } = createTestLibrary({
      items: [
        { id: 'a', lastPlayedAt: '2027-01-02T00:00:00.000Z' },
        { id: 'b', lastPlayedAt: '2027-01-01T00:00:00.000Z' },
        { id: 'c', lastPlayedAt: '2027-01-03T00:00:00.000Z', available: false },
      ],
    });

    expect(findContinueItem(items).id).toBe('a');
  });

  test('is null before anything was played', () => {
    expect(findContinueItem(createTestLibrary({ items: [{ id: 'a' }] }).items)).toBeNull();
  });
});

test.each([
  ['MARCHE lecon', ['Leçon 3 · Au marché']],
  ['第1', ['第１課']],
  ['%', ['100%']],
  ['.*', []],
  ['  ', []],
])('searchItems for "%s" finds %j', (query, titles) => {
  const library = createTestLibrary({
    items: [{ id: 'Leçon 3 · Au marché' }, { id: '第１課' }, { id: '100%' }],
  });

  expect(searchItems(library, query).map((item) => item.title)).toEqual(titles);
});

describe('searchItems in a course whose units repeat their titles', () => {
  const library = createTestLibrary({
    folders: [
      { id: 'French' },
      { id: 'Unit 2', parentId: 'French' },
      { id: 'Unit 3', parentId: 'French' },
      { id: 'Spanish', sortIndex: 1 },
    ],
    items: [
      { id: 'spanish', title: 'Track 2', folderId: 'Spanish' },
      { id: 'unit2track3', title: 'Track 3', folderId: 'Unit 2' },
      { id: 'unit3track2', title: 'Track 2', folderId: 'Unit 3' },
    ],
  });
  const searchIds = (query) => searchItems(library, query).map((item) => item.id);

  test('matches the name of any enclosing folder', () => {
    expect(searchIds('french')).toEqual(['unit2track3', 'unit3track2']);
  });

  test('lists a title match before a folder match', () => {
    expect(searchIds('2')).toEqual(['unit3track2', 'spanish', 'unit2track3']);
  });

  test('lists a phrase match before a match of separate words', () => {
    expect(searchIds('unit 3 track 2')).toEqual(['unit3track2', 'unit2track3']);
  });

  test('lists the results in the order of the tree', () => {
    expect(searchIds('track')).toEqual(['unit2track3', 'unit3track2', 'spanish']);
  });
});
