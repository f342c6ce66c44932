import { createDetectionStore, type DetectionStore } from './detectionStore';
import type { EditorDependencies } from './editorDependencies';
import { createEditorStore, type EditorStore } from './editorStore';
import { createRevisionStore, type RevisionStore } from './revisionStore';

export interface EditorStores {
  revisions: RevisionStore;
  editor: EditorStore;
  detection: DetectionStore;
}

export function createEditorStores(dependencies: EditorDependencies): EditorStores {
  const revisions = createRevisionStore(dependencies);
  return {
    revisions,
    editor: createEditorStore({ ...dependencies, revisions }),
    detection: createDetectionStore({ ...dependencies, revisions }),
  };
}
