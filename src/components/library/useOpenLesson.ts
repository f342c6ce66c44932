import { Keyboard } from 'react-native';

import { useStores } from '../../hooks/useStores';
import { useRootNavigation } from '../navigation/useRootNavigation';

/** Returns the function that shows an item in the Player. */
export function useOpenLesson(): (itemId: string) => void {
  const { playback } = useStores();
  const navigation = useRootNavigation();
  return (itemId) => {
    Keyboard.dismiss();
    void playback.getState().openItem(itemId);
    navigation.navigate('Player');
  };
}
