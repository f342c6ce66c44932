import { deleteEntry, getFileHandle } from './privateFileSystem';

export const DRIVE_DIRECTORY = 'drive';
const DISCONNECTED_KEY = 'dev.drive.isDisconnected';
const CLOUD_FILE_KEY_PREFIX = 'dev.drive.cloudFile.';

/**
 * Stands in for storage outside the app. Picking a directory copies it here. A path starts with the
 * name of the picked directory, as in `Course/Unit 1/lesson.mp3`. All state survives a reload.
 */
export const externalDrive = {
  async writeFile(path: string, content: Blob): Promise<void> {
    const handle = await getFileHandle(`${DRIVE_DIRECTORY}/${path}`, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
  },
  deleteEntry: (path: string): Promise<void> => deleteEntry(`${DRIVE_DIRECTORY}/${path}`),

  /** No bookmark resolves while the drive is disconnected. Picking a directory connects it. */
  isConnected: (): boolean => localStorage.getItem(DISCONNECTED_KEY) !== 'true',
  setConnected(isConnected: boolean): void {
    localStorage.setItem(DISCONNECTED_KEY, String(!isConnected));
  },

  isDownloaded: (path: string): boolean =>
    localStorage.getItem(CLOUD_FILE_KEY_PREFIX + path) !== 'true',
  setDownloaded(path: string, isDownloaded: boolean): void {
    localStorage.setItem(CLOUD_FILE_KEY_PREFIX + path, String(!isDownloaded));
  },
};

export type ExternalDrive = typeof externalDrive;
