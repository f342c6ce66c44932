import { createLinkedFixture } from '../../../test-utils/createLinkedFixture';

describe('importing a copy of a linked item', () => {
  test('keeps the id, sentences and progress', async () => {
    const app = await createLinkedFixture();
    await app.openItem(app.getItem('1').id);
    await app.stores.library.getState().updateItem(app.getItem('1').id, { lastPositionMs: 2500 });
    const linkedItem = app.getItem('1');

    await app.stores.linkedCopy.getState().importLinkedCopy(linkedItem.id);

    const [fileUri] = app.services.fileSystem.listStoredPaths();
    expect(app.getItem('1')).toEqual({ ...linkedItem, linked: false, fileUri });
  });

  test('does not make a rescan add the original again', async () => {
    const app = await createLinkedFixture();
    await app.stores.linkedCopy.getState().importLinkedCopy(app.getItem('1').id);

    await app.rescanFolder();

    expect(app.getItems()).toMatchObject([{ linked: false, available: true }, { linked: true }]);
  });
});
