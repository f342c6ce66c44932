import type { BaseDependencies } from '../createBaseStores';
import type { LibraryStores } from '../library/createLibraryStores';
import type { PlayerStores } from '../player/createPlayerStores';

export type EditorStores = object;

export function createEditorStores(
  _dependencies: BaseDependencies & LibraryStores & PlayerStores,
): EditorStores {
  return {};
}
