import { expect, test } from '../support/fixture';

test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

test('appended bytes are read back in order after a move', async ({ page }) => {
  const bytes = await page.evaluate(async () => {
    const { fileStorage } = sayback.services;
    await fileStorage.appendBytes('temporary/file', Uint8Array.of(1, 2));
    await fileStorage.appendBytes('temporary/file', Uint8Array.of(3));
    await fileStorage.moveFile('temporary/file', 'media/file');
    await fileStorage.appendBytes('media/file', Uint8Array.of(4));
    return [...(await fileStorage.readBytes(await fileStorage.resolveUri('media/file'), 0, 10))];
  });

  expect(bytes).toEqual([1, 2, 3, 4]);
});

test('a copy stops after the chunk in which it is cancelled', async ({ page }) => {
  const result = await page.evaluate(async () => {
    const uri = URL.createObjectURL(new Blob([new Uint8Array(5_000_000)]));
    const source = { uri, name: 'large.mp3', sizeBytes: null, isTemporaryCopy: false };
    const controller = new AbortController();
    let chunkCount = 0;
    const errorCode = await sayback.services.fileStorage
      .copyFile(source, 'temporary/file', {
        signal: controller.signal,
        onProgress() {
          chunkCount += 1;
          controller.abort();
        },
      })
      .catch((error) => error.code);
    return { errorCode, chunkCount };
  });

  expect(result).toEqual({ errorCode: 'cancelled', chunkCount: 1 });
});

test('reading a missing file reports an unavailable source', async ({ page }) => {
  const errorCode = await page.evaluate(async () => {
    const { fileStorage } = sayback.services;
    const uri = await fileStorage.resolveUri('media/missing');
    return fileStorage.readBytes(uri, 0, 1).catch((error) => error.code);
  });

  expect(errorCode).toBe('sourceUnavailable');
});
