import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '../../../hooks/useServices';
import { StoresContext } from '../../../hooks/useStores';
import { createPlaybackFixture } from '../../../test-utils/createPlaybackFixture';
import { flushPromises } from '../../../test-utils/FakeClock';
import { PlayerScreen } from '../../screens/PlayerScreen';

const Stack = createNativeStackNavigator();

async function renderPlayer(mode = 'pauseAtEnd') {
  const fixture = await createPlaybackFixture({ mode });
  render(
    <GestureHandlerRootView>
      <ServicesContext value={fixture.services}>
        <StoresContext value={fixture.stores}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Player" component={PlayerScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </StoresContext>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return fixture;
}

function findAction(label) {
  const { accessibilityActions } = screen.getByLabelText('Player gestures').props;
  return accessibilityActions.find((action) => action.label === label);
}

async function performAction(label) {
  const nativeEvent = { actionName: findAction(label).name };
  fireEvent(screen.getByLabelText('Player gestures'), 'accessibilityAction', { nativeEvent });
  await act(flushPromises);
}

test('an action hides the controls from the screen reader', async () => {
  await renderPlayer();
  expect(screen.queryByLabelText('Replay')).not.toBeNull();

  await performAction('Show or hide the controls');

  expect(screen.queryByLabelText('Replay')).toBeNull();
});

test('an action starts playback', async () => {
  const { getState } = await renderPlayer();

  await performAction('Play or pause');

  expect(getState().isRunning).toBe(true);
});

test('one action starts and stops the fast-forward', async () => {
  const { getState } = await renderPlayer();

  await performAction('Start or stop 2× speed');
  expect(getState().effectiveRate).toBe(2);

  await performAction('Start or stop 2× speed');
  expect(getState().effectiveRate).toBe(1);
});

test('an action moves to the next sentence', async () => {
  const { getState } = await renderPlayer();

  await performAction('Next sentence');

  expect(getState().sentenceIndex).toBe(1);
});

test('continuous mode offers no swipe action', async () => {
  await renderPlayer('continuous');

  expect(findAction('Next sentence')).toBeUndefined();
});

test('an action lowers the volume by a tenth', async () => {
  const { getState } = await renderPlayer();

  await performAction('Decrease Volume');

  expect(getState().volume).toBeCloseTo(0.9);
});

test("an action raises the brightness from the system's level", async () => {
  const { services } = await renderPlayer();

  await performAction('Increase Brightness');

  expect(services.brightness.setBrightness).toHaveBeenLastCalledWith(0.6);
});
