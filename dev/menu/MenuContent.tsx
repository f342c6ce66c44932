import { useReducer, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../src/hooks/useServices';
import type { NowPlayingInfo } from '../../src/services/remoteControls/RemoteControls';
import type { ExternalDrive } from '../browser/externalDrive';
import type { DevControls } from '../controls/createDevControls';
import { FAKE_BILLING_OUTCOMES } from '../FakeBilling';
import { loadLessonFiles } from '../samples/loadLessonFiles';
import { SAMPLE_LESSONS } from '../samples/sampleLessons';
import { MenuSection } from './MenuSection';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_STEPS = [
  { label: '+15 min', durationMs: 15 * MINUTE_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+8 days', durationMs: 8 * DAY_MS },
];
const INCOMING_LESSON = { ...SAMPLE_LESSONS.cafe, title: 'Shared lesson' };

interface MenuContentProps {
  controls: DevControls;
  externalDrive: ExternalDrive | null;
  onClose: () => void;
}

function describeNowPlaying(info: NowPlayingInfo | null): string {
  if (!info) return 'Nothing is playing';
  return `${info.title}\n${info.subtitle} · ${info.isPlaying ? 'playing' : 'paused'}`;
}

export function MenuContent({ controls, externalDrive, onClose }: MenuContentProps): ReactElement {
  const { clock } = useServices();
  const nowPlaying = useStore(controls.device, (state) => state.nowPlaying);
  const billingOutcome = useStore(controls.faults, (state) => state.billing);
  // The clock and the drive have no change events.
  const [, refreshStatus] = useReducer((renderCount: number) => renderCount + 1, 0);

  function setDriveConnected(isConnected: boolean): void {
    externalDrive?.setConnected(isConnected);
    refreshStatus();
  }

  async function deliverLesson(): Promise<void> {
    onClose();
    controls.deliverIncomingFiles(await loadLessonFiles(INCOMING_LESSON));
  }

  return (
    <>
      <MenuSection
        title="Lock screen"
        status={describeNowPlaying(nowPlaying)}
        actions={[
          { label: 'Previous', onPress: () => controls.sendRemoteCommand('previous') },
          { label: 'Play', onPress: () => controls.sendRemoteCommand('play') },
          { label: 'Pause', onPress: () => controls.sendRemoteCommand('pause') },
          { label: 'Next', onPress: () => controls.sendRemoteCommand('next') },
        ]}
      />
      <MenuSection
        title="System"
        actions={[
          { label: 'Incoming call', onPress: () => controls.sendAudioFocusLoss('interrupted') },
          {
            label: 'Unplug headphones',
            onPress: () => controls.sendAudioFocusLoss('outputDisconnected'),
          },
          { label: 'Share a file to the app', onPress: deliverLesson },
        ]}
      />
      <MenuSection
        title="Clock"
        status={new Date(clock.getWallTimeMs()).toLocaleString('en-GB')}
        actions={CLOCK_STEPS.map(({ label, durationMs }) => ({
          label,
          onPress: () => controls.advanceClock(durationMs).then(refreshStatus),
        }))}
      />
      <MenuSection
        title="Billing outcome"
        actions={FAKE_BILLING_OUTCOMES.map((billing) => ({
          label: billing,
          isSelected: billing === billingOutcome,
          onPress: () => controls.faults.setState({ billing }),
        }))}
      />
      <MenuSection
        title="Store account"
        actions={[
          { label: 'Approve pending', onPress: () => controls.billing.approvePendingPurchase() },
          { label: 'Refund', onPress: () => controls.billing.refundPurchase() },
        ]}
      />
      {externalDrive && (
        <MenuSection
          title="Linked folders"
          status={externalDrive.isConnected() ? 'Links resolve' : 'Links are broken'}
          actions={[
            { label: 'Break links', onPress: () => setDriveConnected(false) },
            { label: 'Restore links', onPress: () => setDriveConnected(true) },
          ]}
        />
      )}
      <MenuSection
        title="App data"
        status="Reinstall keeps only the purchase"
        actions={[
          { label: 'Reset', onPress: () => controls.resetApp('reset') },
          { label: 'Reinstall', onPress: () => controls.resetApp('reinstall') },
        ]}
      />
    </>
  );
}
