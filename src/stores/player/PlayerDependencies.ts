import type { BaseDependencies } from '../createBaseStores';
import type { LibraryStores } from '../library/createLibraryStores';

export type PlayerDependencies = BaseDependencies & LibraryStores;
