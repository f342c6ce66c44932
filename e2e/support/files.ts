import { test, type Locator, type Page } from '@playwright/test';
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** A path on disk, or a name with content. */
export type TestFile = string | { name: string; content: string | Buffer };

function readTestFile(file: TestFile): { name: string; buffer: Buffer } {
  return typeof file === 'string'
    ? { name: path.basename(file), buffer: readFileSync(file) }
    : { name: file.name, buffer: Buffer.from(file.content) };
}

/** Writes `files` into a new directory called `name`. A file's name can contain subdirectories. */
export function createDirectory(name: string, files: TestFile[]): string {
  const directory = path.join(mkdtempSync(test.info().outputPath('files-')), name);
  for (const file of files.map(readTestFile)) {
    const filePath = path.join(directory, file.name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, file.buffer);
  }
  return directory;
}

async function answerChooser(trigger: Locator, paths: string | string[]): Promise<void> {
  const [chooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.tap()]);
  await chooser.setFiles(paths);
}

/** Taps `trigger` and answers the file picker that it opens. */
export function chooseFiles(trigger: Locator, files: TestFile[]): Promise<void> {
  const paths = files.map((file) =>
    typeof file === 'string' ? file : path.join(createDirectory('picked', [file]), file.name),
  );
  return answerChooser(trigger, paths);
}

/** Taps `trigger` and answers the directory picker that it opens. */
export function pickDirectory(trigger: Locator, directoryPath: string): Promise<void> {
  return answerChooser(trigger, directoryPath);
}

/** Delivers `files` as if another app had shared them. */
export function deliverIncomingFiles(page: Page, files: TestFile[]): Promise<void> {
  return page.evaluate(
    (payloads) =>
      sayback.controls.deliverIncomingFiles(
        payloads.map(({ name, bytes }) => ({
          name,
          uri: URL.createObjectURL(new Blob([bytes])),
          sizeBytes: bytes.length,
          isTemporaryCopy: false,
        })),
      ),
    files.map(readTestFile).map(({ name, buffer }) => ({ name, bytes: new Uint8Array(buffer) })),
  );
}

/** Adds or replaces a file of a picked directory. `drivePath` starts with the directory's name. */
export function writeDriveFile(page: Page, drivePath: string, file: TestFile): Promise<void> {
  return page.evaluate(
    ({ destination, bytes }) => sayback.externalDrive.writeFile(destination, new Blob([bytes])),
    { destination: drivePath, bytes: new Uint8Array(readTestFile(file).buffer) },
  );
}
