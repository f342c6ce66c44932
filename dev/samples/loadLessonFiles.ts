import { Asset } from 'expo-asset';

import type { ExternalFile } from '../../src/services/fileStorage/FileStorage';
import cafeAudio from './media/cafe.mp3';
import cafeSubtitles from './media/cafe.srt';
import hotelAudio from './media/hotel.mp3';
import hotelSubtitles from './media/hotel.srt';
import marketAudio from './media/market.mp3';
import marketSubtitles from './media/market.vtt';
import stationAudio from './media/station.mp3';
import trainVideo from './media/train.mp4';
import trainSubtitles from './media/train.srt';
import type { SampleLesson } from './sampleLessons';

const ASSET_MODULES: Record<string, number> = {
  'cafe.mp3': cafeAudio,
  'cafe.srt': cafeSubtitles,
  'hotel.mp3': hotelAudio,
  'hotel.srt': hotelSubtitles,
  'market.mp3': marketAudio,
  'market.vtt': marketSubtitles,
  'station.mp3': stationAudio,
  'train.mp4': trainVideo,
  'train.srt': trainSubtitles,
};

async function loadFile(lesson: SampleLesson, extension: string): Promise<ExternalFile> {
  const assetModule = ASSET_MODULES[`${lesson.baseName}.${extension}`];
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return {
    uri: asset.localUri ?? asset.uri,
    name: `${lesson.title}.${extension}`,
    sizeBytes: null,
    isTemporaryCopy: false,
  };
}

/** Returns the lesson's media file and then its subtitle file, both named after its title. */
export function loadLessonFiles(lesson: SampleLesson): Promise<ExternalFile[]> {
  const extensions = [lesson.mediaExtension, lesson.subtitleExtension];
  return Promise.all(
    extensions
      .filter((extension) => extension !== null)
      .map((extension) => loadFile(lesson, extension)),
  );
}
