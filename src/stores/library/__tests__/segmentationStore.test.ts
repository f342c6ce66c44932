import { addTestItem } from '../../../test-utils/addTestItem';
import { createAppFixture } from '../../../test-utils/createAppFixture';
import { replaceSentences } from '../../../test-utils/replaceSentences';

const FIRST_SENTENCES = [{ startMs: 0, endMs: 4000, text: 'Bonjour.' }];
const SECOND_SENTENCES = [
  { startMs: 0, endMs: 1000, text: null },
  { startMs: 1000, endMs: 4000, text: "'); DROP TABLE sentences; --" },
];

async function createFixture() {
  const fixture = await createAppFixture();
  const first = await addTestItem(fixture, { sentences: FIRST_SENTENCES, lastPositionMs: 2000 });
  const second = await addTestItem(fixture, { sentences: SECOND_SENTENCES });
  return { ...fixture, ...fixture.stores, first, second };
}

test('loadItem publishes the sentences and waveform of the item', async () => {
  const { segmentation, first } = await createFixture();

  await segmentation.getState().loadItem(first.id);

  expect(segmentation.getState()).toMatchObject({ itemId: first.id, sentences: FIRST_SENTENCES });
  expect(segmentation.getState().waveform.peaks).toHaveLength(200);
});

test('the last of overlapping loads wins', async () => {
  const { segmentation, first, second } = await createFixture();
  const { loadItem } = segmentation.getState();
  await loadItem(first.id);

  await Promise.all([loadItem(second.id), loadItem(first.id)]);

  expect(segmentation.getState()).toMatchObject({ itemId: first.id, sentences: FIRST_SENTENCES });
});

test('a replacement that overlaps a load reaches the open content', async () => {
  const { stores, segmentation, first } = await createFixture();
  const { loadItem } = segmentation.getState();

  await Promise.all([
    replaceSentences(stores, first.id, SECOND_SENTENCES, { segSource: 'manual' }),
    loadItem(first.id),
  ]);

  expect(segmentation.getState().sentences).toEqual(SECOND_SENTENCES);
});

test('replacing sentences saves the derived item fields', async () => {
  const { stores, services, first } = await createFixture();

  await replaceSentences(stores, first.id, SECOND_SENTENCES, { segSource: 'manual' });

  const nextLaunch = await createAppFixture(services);
  expect(nextLaunch.stores.library.getState().items[first.id]).toEqual({
    ...first,
    segSource: 'manual',
    sentenceCount: 2,
    lastSentenceIndex: 1,
  });
});

test('replacing sentences is one transaction', async () => {
  const { stores, services, first } = await createFixture();
  services.database.statements.length = 0;

  await replaceSentences(stores, first.id, SECOND_SENTENCES, { segSource: 'manual' });

  expect(services.database.statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
});

test('replacing the sentences of another item leaves the open content alone', async () => {
  const { stores, segmentation, first, second } = await createFixture();
  await segmentation.getState().loadItem(first.id);

  await replaceSentences(stores, second.id, [], { segSource: 'auto' });

  expect(segmentation.getState().sentences).toEqual(FIRST_SENTENCES);
});

test('a failed write leaves the open content unchanged', async () => {
  const { stores, services, segmentation, first } = await createFixture();
  await segmentation.getState().loadItem(first.id);
  jest.spyOn(services.database, 'runStatement').mockRejectedValueOnce(new Error('disk full'));

  const replacement = replaceSentences(stores, first.id, [], { segSource: 'auto' });

  await expect(replacement).rejects.toThrow('disk full');
  expect(segmentation.getState().sentences).toEqual(FIRST_SENTENCES);
});
