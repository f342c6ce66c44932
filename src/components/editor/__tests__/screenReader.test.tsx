import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '../../../hooks/useServices';
import { StoresContext } from '../../../hooks/useStores';
import { createEditorFixture } from '../../../stores/editor/__tests__/createEditorFixture';
import { flushPromises } from '../../../test-utils/FakeClock';
import { WaveformView } from '../waveform/WaveformView';

async function renderWaveform() {
  const fixture = await createEditorFixture();
  const { waveform } = fixture.stores.segmentation.getState();
  render(
    <ServicesContext value={fixture.services}>
      <StoresContext value={fixture.stores}>
        <WaveformView
          waveform={waveform}
          durationMs={6000}
          previewSentences={null}
          width={350}
          height={200}
        />
      </StoresContext>
    </ServicesContext>,
  );
  return fixture;
}

async function incrementSlider(name) {
  const slider = screen.getByRole('slider', { name });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await act(flushPromises);
}

test('adjusting the waveform selects the next boundary', async () => {
  await renderWaveform();

  await incrementSlider('Waveform');

  expect(screen.getByRole('slider', { name: 'Selected boundary' })).toHaveAccessibilityValue({
    text: '0:02.00',
  });
});

test('adjusting the selected boundary moves it by 50 ms', async () => {
  const { readStoredSentences } = await renderWaveform();
  await incrementSlider('Waveform');

  await incrementSlider('Selected boundary');

  expect((await readStoredSentences())[0].endMs).toBe(2050);
});

test('adjusting the cursor moves it by 100 ms', async () => {
  await renderWaveform();

  await incrementSlider('Cursor');

  expect(screen.getByRole('slider', { name: 'Cursor' })).toHaveAccessibilityValue({
    text: '0:00.10',
  });
});
