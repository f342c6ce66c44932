import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { AudioAnalyzer } from './audioAnalyzer/AudioAnalyzer';
import type { AudioFocus } from './audioFocus/AudioFocus';
import type { AudioRecorder } from './audioRecorder/AudioRecorder';
import type { Billing } from './billing/Billing';
import type { Brightness } from './brightness/Brightness';
import type { Clock } from './clock/Clock';
import type { Database } from './database/Database';
import type { DirectoryAccess } from './directoryAccess/DirectoryAccess';
import type { Display } from './display/Display';
import type { FilePicker } from './filePicker/FilePicker';
import type { FileStorage } from './fileStorage/FileStorage';
import type { Haptics } from './haptics/Haptics';
import type { IncomingFiles } from './incomingFiles/IncomingFiles';
import type { KeyValueStore } from './keyValueStore/KeyValueStore';
import type { MediaPlayerProvider } from './mediaPlayer/MediaPlayer';
import type { RemoteControls } from './remoteControls/RemoteControls';

/** Everything that the app takes from the platform. An entry point passes it to `createApp`. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioAnalyzer: AudioAnalyzer;
  audioFocus: AudioFocus;
  audioRecorder: AudioRecorder;
  billing: Billing;
  brightness: Brightness;
  clock: Clock;
  directoryAccess: DirectoryAccess;
  display: Display;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  mediaPlayerProvider: MediaPlayerProvider;
  remoteControls: RemoteControls;
  /** Returns a unique identifier that is safe in a file name. */
  createId(): string;
  openDatabase(): Promise<Database>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): void;
}
