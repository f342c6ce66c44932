import type { BaseDependencies } from '../createBaseStores';
import type { LibraryStores } from '../library/createLibraryStores';

export type PlayerStores = object;

export function createPlayerStores(_dependencies: BaseDependencies & LibraryStores): PlayerStores {
  return {};
}
