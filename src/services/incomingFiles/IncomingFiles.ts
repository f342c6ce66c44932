import type { Unsubscribe } from '../../utils/eventEmitter';
import type { ExternalFile } from '../fileStorage/FileStorage';

/** Files that other apps open in or share with this app. */
export interface IncomingFiles {
  /** Delivers each file once, including files that arrived before the listener was added. */
  addListener(listener: (files: ExternalFile[]) => void): Unsubscribe;
}
