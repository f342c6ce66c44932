import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { describeNameProblem } from '../../../stores/library/describeProblems';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { SheetHeader } from '../../ui/SheetHeader';
import { TextField } from '../../ui/TextField';

interface NameFormProps {
  title: string;
  subtitle?: string;
  fieldLabel: string;
  submitLabel: string;
  initialName: string;
  maximumLength: number;
  /** Receives a valid name and resolves to whether it was saved. */
  onSubmit: (name: string) => Promise<boolean>;
  onClose: () => void;
}

function NameForm({
  onChangeName,
  ...props
}: NameFormProps & { onChangeName: (name: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(props.initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSavingRef = useRef(false);
  const problem = describeNameProblem(name, props.maximumLength);

  function changeName(nextName: string): void {
    setName(nextName);
    onChangeName(nextName);
  }

  async function submitName(): Promise<void> {
    setHasSubmitted(true);
    if (problem !== null || isSavingRef.current) return;
    // The flag stays set after a save, because the form is still pressable while it slides out.
    isSavingRef.current = true;
    if (await props.onSubmit(name)) props.onClose();
    else isSavingRef.current = false;
  }

  return (
    <>
      <SheetHeader title={props.title} subtitle={props.subtitle} />
      <TextField
        label={props.fieldLabel}
        isInSheet
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={name}
        onChangeText={changeName}
        onSubmitEditing={() => void submitName()}
        errorMessage={hasSubmitted || name !== '' ? problem : null}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={props.onClose}
          style={styles.button}
        />
        <Button label={props.submitLabel} onPress={() => void submitName()} style={styles.button} />
      </View>
    </>
  );
}

/** Asks for one name. Dismissing the sheet with unsaved text asks before discarding it. */
export function NameSheet(props: NameFormProps): ReactElement | null {
  const { t } = useTranslation();
  const requestConfirmation = useAppStore('dialog', (state) => state.requestConfirmation);
  const [draftName, setDraftName] = useState(props.initialName);
  const [isConfirming, setIsConfirming] = useState(false);

  async function dismissSheet(): Promise<void> {
    if (draftName.trim() === '' || draftName === props.initialName) return props.onClose();
    setIsConfirming(true);
    const isDiscarded = await requestConfirmation({
      kind: 'destructive',
      title: t('library.name.discardTitle'),
      message: t('library.name.discardMessage', { name: draftName.trim() }),
      confirmLabel: t('library.name.discard'),
    });
    if (isDiscarded) props.onClose();
    else setIsConfirming(false);
  }

  if (isConfirming) return null;
  return (
    <Sheet onClose={() => void dismissSheet()}>
      <NameForm {...props} initialName={draftName} onChangeName={setDraftName} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
