import path from 'node:path';

import {
  getSentenceText,
  SAMPLE_LESSONS,
  type SampleLesson,
} from '../../dev/samples/sampleLessons';

const MEDIA_DIRECTORY = path.join(__dirname, '../../dev/samples/media');

function describeLesson(lesson: SampleLesson) {
  const basePath = path.join(MEDIA_DIRECTORY, lesson.baseName);
  return {
    folderName: lesson.folderName,
    title: lesson.title,
    baseName: lesson.baseName,
    durationMs: lesson.durationMs,
    sentenceCount: lesson.script.length,
    sentenceTexts: lesson.script.map(getSentenceText),
    mediaPath: `${basePath}.${lesson.mediaExtension}`,
  };
}

function describeSubtitledLesson(lesson: SampleLesson) {
  const subtitleName = `${lesson.baseName}.${lesson.subtitleExtension}`;
  return { ...describeLesson(lesson), subtitlePath: path.join(MEDIA_DIRECTORY, subtitleName) };
}

/** The seeded lessons in library order. README.md in this directory describes each. */
export const SAMPLES = {
  cafe: describeSubtitledLesson(SAMPLE_LESSONS.cafe),
  station: describeLesson(SAMPLE_LESSONS.station),
  market: describeSubtitledLesson(SAMPLE_LESSONS.market),
  hotel: describeSubtitledLesson(SAMPLE_LESSONS.hotel),
  train: describeSubtitledLesson(SAMPLE_LESSONS.train),
};
