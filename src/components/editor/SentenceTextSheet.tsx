import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Sentence } from '../../domain/segmentation/types';
import { useStores } from '../../hooks/useStores';
import { FONT_FAMILIES } from '../../theme/typography';
import { formatPreciseTime } from '../../utils/format';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetHeader } from '../ui/SheetHeader';
import { TextField } from '../ui/TextField';

interface SentenceTextSheetProps {
  sentence: Sentence;
  index: number;
  onClose: () => void;
}

/** Edits one sentence's text. Closing it with unsaved text asks first. */
export function SentenceTextSheet({
  sentence,
  index,
  onClose,
}: SentenceTextSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { dialog, editor } = useStores();
  const savedText = sentence.text ?? '';
  const [draftText, setDraftText] = useState(savedText);
  const [isAsking, setIsAsking] = useState(false);
  // The field is uncontrolled, because a value that passes through the sheet's portal lags typing.
  const [initialText, setInitialText] = useState(savedText);

  async function requestClose(): Promise<void> {
    if (draftText.trim() === savedText) return onClose();
    // A swipe has already dismissed the sheet, so it is mounted anew if the user keeps the text.
    setIsAsking(true);
    const shouldDiscard = await dialog.getState().requestConfirmation({
      kind: 'destructive',
      title: t('editor.text.discardTitle'),
      message: t('editor.text.discardMessage'),
      confirmLabel: t('editor.text.discard'),
    });
    if (shouldDiscard) return onClose();
    setInitialText(draftText);
    setIsAsking(false);
  }

  async function saveText(): Promise<void> {
    if (await editor.getState().saveSentenceText(sentence, draftText)) onClose();
  }

  if (isAsking) return null;
  return (
    <Sheet onClose={() => void requestClose()}>
      <SheetHeader
        title={t('editor.list.untitled', { number: index + 1 })}
        subtitle={t('editor.list.range', {
          start: formatPreciseTime(sentence.startMs),
          end: formatPreciseTime(sentence.endMs),
        })}
      />
      <TextField
        label={t('editor.text.label')}
        placeholder={t('editor.text.placeholder')}
        defaultValue={initialText}
        onChangeText={setDraftText}
        isInSheet
        multiline
        autoFocus
        autoCorrect={false}
        style={styles.input}
      />
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => void requestClose()}
          style={styles.button}
        />
        <Button label={t('common.save')} onPress={() => void saveText()} style={styles.button} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 100, fontFamily: FONT_FAMILIES.serif, fontSize: 19, textAlignVertical: 'top' },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
