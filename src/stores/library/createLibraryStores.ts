import type { BaseDependencies } from '../createBaseStores';

export type LibraryStores = object;

export async function createLibraryStores(_dependencies: BaseDependencies): Promise<LibraryStores> {
  return {};
}
