import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Sentence } from '../../../domain/segmentation/types';
import { useAppStore } from '../../../hooks/useStores';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { CountdownRing } from '../CountdownRing';
import { formatDuration } from '../formatDuration';
import { PlaybackStatusChip } from '../PlaybackStatusChip';
import { SelectionChip } from '../SelectionChip';
import type { OpenSheet } from '../sheets/PlayerSheet';
import { StarButton } from '../StarButton';
import { TOUCH_STYLES } from '../touchStyles';
import { CardBody, CardFooter, CardHeader } from './CardSections';
import { ComparisonActions } from './ComparisonActions';
import { SentenceBody } from './SentenceBody';
import { useArtworkKind } from './useArtworkKind';

interface SentenceContentProps {
  sentence: Sentence;
  hasVideo: boolean;
  openSheet: OpenSheet;
}

export function SentenceContent({
  sentence,
  hasVideo,
  openSheet,
}: SentenceContentProps): ReactElement {
  const { t } = useTranslation();
  const sentenceIndex = useAppStore('playback', (state) => state.sentenceIndex);
  const total = useAppStore('playback', (state) => state.sentences.length);
  const visibility = useAppStore('playback', (state) => state.practiceSettings.textVisibility);
  const selection = useAppStore('playback', (state) => state.selection);
  const phase = useAppStore('playback', (state) => state.phase);
  const artworkKind = useArtworkKind();
  const counter = { number: sentenceIndex + 1, total };
  // Under a video the text has the card to itself, and the countdown moves to the footer.
  const isTextOnly = hasVideo && !!sentence.text && artworkKind === 'waveform';

  function renderFooterDetail(): ReactElement {
    if (isTextOnly && phase.kind === 'countdown')
      return <CountdownRing countdown={phase} size={34} />;
    if (selection) return <SelectionChip selection={selection} />;
    return (
      <View style={TOUCH_STYLES.none}>
        <AppText
          variant="metadata"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDuration(t, sentence.endMs - sentence.startMs)}
        </AppText>
      </View>
    );
  }

  return (
    <>
      <CardHeader
        label={t('player.sentenceCounter', counter)}
        accessibilityLabel={t('player.sentenceCounterLabel', counter)}
      >
        {!!sentence.text && (
          <IconButton
            icon={visibility === 'always' ? Eye : EyeOff}
            variant="plain"
            size={MIN_TOUCH_SIZE}
            label={t('player.settingValue', {
              name: t('common.practice.textVisibility'),
              value: t(`common.textVisibilities.${visibility}`),
            })}
            onPress={() => openSheet('textVisibility')}
          />
        )}
        <StarButton sentenceIndex={sentenceIndex} />
      </CardHeader>
      <CardBody>
        {(size) => (
          <SentenceBody
            sentence={sentence}
            size={size}
            artworkKind={isTextOnly ? null : artworkKind}
          />
        )}
      </CardBody>
      <CardFooter>
        {artworkKind === 'comparison' ? (
          <ComparisonActions />
        ) : (
          <>
            <PlaybackStatusChip />
            {renderFooterDetail()}
          </>
        )}
      </CardFooter>
    </>
  );
}
