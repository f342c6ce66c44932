import { addTestItem } from '../../../test-utils/addTestItem';
import { createAppFixture } from '../../../test-utils/createAppFixture';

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
  const { segmentation, first } = await createFixture();
  const { loadItem, replaceSentences } = segmentation.getState();

  await Promise.all([
    replaceSentences(first.id, SECOND_SENTENCES, { segSource: 'manual' }),
    loadItem(first.id),
  ]);

  expect(segmentation.getState().sentences).toEqual(SECOND_SENTENCES);
});

test('replaceSentences saves the derived item fields', async () => {
  const { services, segmentation, first } = await createFixture();

  await segmentation
    .getState()
    .replaceSentences(first.id, SECOND_SENTENCES, { segSource: 'manual' });

  const { stores } = await createAppFixture(services);
  expect(stores.library.getState().items[first.id]).toEqual({
    ...first,
    segSource: 'manual',
    sentenceCount: 2,
    lastSentenceIndex: 1,
  });
});

test('replaceSentences is one transaction', async () => {
  const { services, segmentation, first } = await createFixture();
  services.database.statements.length = 0;

  await segmentation
    .getState()
    .replaceSentences(first.id, SECOND_SENTENCES, { segSource: 'manual' });

  expect(services.database.statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
});

test('replacing the sentences of another item leaves the open content alone', async () => {
  const { segmentation, first, second } = await createFixture();
  await segmentation.getState().loadItem(first.id);

  await segmentation.getState().replaceSentences(second.id, [], { segSource: 'auto' });

  expect(segmentation.getState().sentences).toEqual(FIRST_SENTENCES);
});

test('a failed write leaves the open content unchanged', async () => {
  const { services, segmentation, first } = await createFixture();
  await segmentation.getState().loadItem(first.id);
  jest.spyOn(services.database, 'runStatement').mockRejectedValueOnce(new Error('disk full'));

  const replacement = segmentation.getState().replaceSentences(first.id, [], { segSource: 'auto' });

  await expect(replacement).rejects.toThrow('disk full');
  expect(segmentation.getState().sentences).toEqual(FIRST_SENTENCES);
});
