import { MAX_FOLDER_NAME_LENGTH } from './limits';

export type NameProblem = 'empty' | 'tooLong';

export function normalizeName(name: string): string {
  return name.normalize('NFC').trim();
}

/** `maximumLength` counts code points, so that an emoji is not two characters. */
export function findNameProblem(name: string, maximumLength: number): NameProblem | null {
  const { length } = [...normalizeName(name)];
  if (length === 0) return 'empty';
  return length > maximumLength ? 'tooLong' : null;
}

/** A valid folder name for a directory, whose own name can be longer or blank. */
export function deriveFolderName(directoryName: string, fallbackName: string): string {
  const codePoints = [...normalizeName(directoryName)].slice(0, MAX_FOLDER_NAME_LENGTH);
  return codePoints.join('').trim() || fallbackName;
}
