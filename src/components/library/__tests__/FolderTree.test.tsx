import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '../../../hooks/useServices';
import { StoresContext } from '../../../hooks/useStores';
import { addTestItem } from '../../../test-utils/addTestItem';
import { createAppFixture } from '../../../test-utils/createAppFixture';
import { LibraryScreen } from '../../screens/LibraryScreen';

const Stack = createNativeStackNavigator();
const SENTENCES = [{ startMs: 0, endMs: 10_000, text: null }];

async function renderLibrary() {
  const fixture = await createAppFixture();
  await addTestItem(fixture, { id: 'first', title: 'First', sentences: SENTENCES });
  await addTestItem(fixture, { id: 'second', title: 'Second', sentences: null });
  fixture.stores.folderExpansion.getState().revealFolder('test-folder');
  render(
    <ServicesContext value={fixture.services}>
      <StoresContext value={fixture.stores}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Library" component={LibraryScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </StoresContext>
    </ServicesContext>,
  );
  await screen.findByText('Second');
  return fixture.stores;
}

/** Returns the rows that rendered during `action`: React gives their elements new props objects. */
async function listRenderedRows(action) {
  const titles = ['test-folder', 'First', 'Second'];
  const getProps = () => titles.map((title) => screen.getByText(title).props);
  const previousProps = getProps();
  await act(action);
  const nextProps = getProps();
  return titles.filter((_, index) => nextProps[index] !== previousProps[index]);
}

test('a position save renders only its own row', async () => {
  const { library } = await renderLibrary();

  const renderedRows = await listRenderedRows(() =>
    library.getState().updateItem('first', { lastPositionMs: 4000 }),
  );

  expect(renderedRows).toEqual(['First']);
});

test('analysis progress renders only its own row', async () => {
  const { analysis } = await renderLibrary();
  act(() => analysis.setState({ runningItemId: 'second' }));

  const renderedRows = await listRenderedRows(async () => analysis.setState({ progress: 0.64 }));

  expect(renderedRows).toEqual(['Second']);
});
