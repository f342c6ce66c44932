import type { ExternalFile } from '../fileStorage/FileStorage';

/** The system file picker, with no type filter. */
export interface FilePicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<ExternalFile[]>;
}
