import type { AppVisibility } from '../../src/services/appLifecycle/AppLifecycle';
import type { AudioFocusLoss } from '../../src/services/audioFocus/AudioFocus';
import type { ExternalFile } from '../../src/services/fileStorage/FileStorage';
import type { RemoteCommand } from '../../src/services/remoteControls/RemoteControls';
import type { Services } from '../../src/services/Services';
import { createEventEmitter, type Unsubscribe } from '../../src/utils/eventEmitter';

type AddListener<Event> = (listener: (event: Event) => void) => Unsubscribe;

export interface SystemEventControls {
  sendRemoteCommand(command: RemoteCommand): void;
  sendAudioFocusLoss(loss: AudioFocusLoss): void;
  sendAppVisibility(visibility: AppVisibility): void;
  deliverIncomingFiles(files: ExternalFile[]): void;
}

/** Returns a source with the events of `addBaseListener`, and a function that emits further ones. */
function extendEventSource<Event>(addBaseListener: AddListener<Event>): {
  addListener: AddListener<Event>;
  emitEvent: (event: Event) => void;
} {
  const emitter = createEventEmitter<Event>();
  return {
    emitEvent: emitter.emitEvent,
    addListener(listener) {
      const subscriptions = [addBaseListener(listener), emitter.addListener(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function injectSystemEvents(services: Services): {
  services: Services;
  controls: SystemEventControls;
} {
  const commands = extendEventSource(services.remoteControls.addCommandListener);
  const focusLosses = extendEventSource(services.audioFocus.addLossListener);
  const visibilities = extendEventSource(services.appLifecycle.addListener);
  const incomingFiles = extendEventSource(services.incomingFiles.addListener);
  return {
    services: {
      ...services,
      remoteControls: { ...services.remoteControls, addCommandListener: commands.addListener },
      audioFocus: { ...services.audioFocus, addLossListener: focusLosses.addListener },
      appLifecycle: { ...services.appLifecycle, addListener: visibilities.addListener },
      incomingFiles: { ...services.incomingFiles, addListener: incomingFiles.addListener },
    },
    controls: {
      sendRemoteCommand: commands.emitEvent,
      sendAudioFocusLoss: focusLosses.emitEvent,
      sendAppVisibility: visibilities.emitEvent,
      deliverIncomingFiles: incomingFiles.emitEvent,
    },
  };
}
