import { applyChange } from '../domain/library/applyChange';
import { createFolder, createItem } from '../domain/library/createEntities';

const CREATED_AT = '2027-01-01T12:00:00.000Z';

/** Builds a `Library` from partial folders and items, which keep their order. */
export function createTestLibrary({ folders = [{ id: 'folder' }], items = [] }) {
  return applyChange(
    { folders: {}, items: {} },
    {
      folders: folders.map((fields, sortIndex) =>
        createFolder({
          name: fields.id,
          parentId: null,
          sortIndex,
          createdAt: CREATED_AT,
          ...fields,
        }),
      ),
      items: items.map((fields, sortIndex) =>
        createItem({
          folderId: 'folder',
          fileName: `${fields.id}.mp3`,
          fileUri: `media/${fields.id}.mp3`,
          mediaType: 'audio',
          sizeBytes: 1000,
          sortIndex,
          createdAt: CREATED_AT,
          ...fields,
        }),
      ),
    },
  );
}
