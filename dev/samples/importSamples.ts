import type { KeyValueStore } from '../../src/services/keyValueStore/KeyValueStore';
import type { Stores } from '../../src/stores/createStores';
import { loadLessonFiles } from './loadLessonFiles';
import { SAMPLE_LESSONS, type SampleLesson } from './sampleLessons';

const HAS_LAUNCHED_KEY = 'dev.hasLaunched';

/** Resolves to true once per installation, so that deleted samples stay deleted. */
export async function claimFirstLaunch(storage: KeyValueStore): Promise<boolean> {
  const isFirstLaunch = (await storage.getItem(HAS_LAUNCHED_KEY)) === null;
  await storage.setItem(HAS_LAUNCHED_KEY, 'true');
  return isFirstLaunch;
}

async function importFolder(stores: Stores, name: string, lessons: SampleLesson[]): Promise<void> {
  const folderId = await stores.organizer.getState().createFolder(name, null);
  if (folderId === null) throw new Error(`Cannot create the folder "${name}".`);

  const files = await Promise.all(lessons.map(loadLessonFiles));
  const { importFiles, attachAllSubtitles, closeSheet } = stores.fileImport.getState();
  await importFiles(files.flat(), folderId);
  await attachAllSubtitles();
  closeSheet();
}

/** Takes the steps that a learner would: creates each folder, imports, and attaches subtitles. */
export async function importSamples(stores: Stores): Promise<void> {
  const lessons: SampleLesson[] = Object.values(SAMPLE_LESSONS);
  for (const name of new Set(lessons.map((lesson) => lesson.folderName))) {
    const folderLessons = lessons.filter((lesson) => lesson.folderName === name);
    await importFolder(stores, name, folderLessons);
  }
}
