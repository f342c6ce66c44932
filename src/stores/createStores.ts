import { prepareDatabase } from '../database/prepareDatabase';
import type { Services } from '../services/Services';
import { createBaseStores, type BaseStores } from './createBaseStores';
import { createEditorStores, type EditorStores } from './editor/createEditorStores';
import { createLibraryStores, type LibraryStores } from './library/createLibraryStores';
import { createPlayerStores, type PlayerStores } from './player/createPlayerStores';

export type Stores = BaseStores & LibraryStores & PlayerStores & EditorStores;

/** Opens the database and builds the stores. A group depends only on the groups before it. */
export async function createStores(
  services: Services,
  onBaseStoresReady?: (baseStores: BaseStores) => void,
): Promise<Stores> {
  const connection = await prepareDatabase(await services.openDatabase());
  const baseStores = await createBaseStores(services, connection);
  onBaseStoresReady?.(baseStores);

  const base = { services, connection, ...baseStores };
  const libraryStores = await createLibraryStores(base);
  const playerStores = createPlayerStores({ ...base, ...libraryStores });
  const editorStores = createEditorStores({ ...base, ...libraryStores, ...playerStores });
  return { ...baseStores, ...libraryStores, ...playerStores, ...editorStores };
}
