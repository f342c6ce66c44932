import { EMPTY_HISTORY, MAX_UNDO_COUNT, recordChange, redoChange, undoChange } from '../history';

test('an empty history has nothing to undo', () => {
  expect(undoChange(EMPTY_HISTORY, 'current')).toBeNull();
});

test('a change after an undo leaves nothing to redo', () => {
  const undone = undoChange(recordChange(EMPTY_HISTORY, 'first'), 'second');

  const history = recordChange(undone.history, undone.state);

  expect(redoChange(history, 'third')).toBeNull();
});

test('the oldest state is dropped past MAX_UNDO_COUNT', () => {
  const states = Array.from({ length: MAX_UNDO_COUNT + 1 }, (_, index) => index);

  const history = states.reduce((result, state) => recordChange(result, state), EMPTY_HISTORY);

  expect(history.undoStack).toEqual(states.slice(1));
});
