export const MAX_UNDO_COUNT = 100;

/** The states before and after the current one. The last entry of each stack is the nearest. */
export interface History<State> {
  undoStack: State[];
  redoStack: State[];
}

export interface HistoryStep<State> {
  history: History<State>;
  state: State;
}

export const EMPTY_HISTORY: History<never> = { undoStack: [], redoStack: [] };

/** Records that `previousState` was replaced. Whatever could be redone is dropped. */
export function recordChange<State>(history: History<State>, previousState: State): History<State> {
  return { undoStack: [...history.undoStack, previousState].slice(-MAX_UNDO_COUNT), redoStack: [] };
}

export function undoChange<State>(
  { undoStack, redoStack }: History<State>,
  currentState: State,
): HistoryStep<State> | null {
  const state = undoStack.at(-1);
  if (state === undefined) return null;
  return {
    state,
    history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, currentState] },
  };
}

export function redoChange<State>(
  { undoStack, redoStack }: History<State>,
  currentState: State,
): HistoryStep<State> | null {
  const state = redoStack.at(-1);
  if (state === undefined) return null;
  return {
    state,
    history: { undoStack: [...undoStack, currentState], redoStack: redoStack.slice(0, -1) },
  };
}
