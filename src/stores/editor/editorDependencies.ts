import type { BaseDependencies } from '../createBaseStores';
import type { LibraryStores } from '../library/createLibraryStores';
import type { PlayerStores } from '../player/createPlayerStores';

export type EditorDependencies = BaseDependencies & LibraryStores & PlayerStores;
