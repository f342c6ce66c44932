import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/**
 * Android players drop their audio focus at every pause, so they take none and `AudioFocus` holds
 * it instead. iOS shows Now Playing only for a session that does not mix.
 */
export function getAudioMixingMode(): 'mixWithOthers' | 'doNotMix' {
  return Platform.OS === 'android' ? 'mixWithOthers' : 'doNotMix';
}

/** Sets every field, because `setAudioModeAsync` resets the omitted ones. */
export function setAudioSessionMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: getAudioMixingMode(),
    // Bluetooth headphones stay in their low-quality profile while recording is allowed.
    allowsRecording: mode === 'recording',
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  });
}
