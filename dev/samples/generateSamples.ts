// Writes media/ from the lesson scripts. Needs espeak-ng, and ffmpeg with librsvg and libx264.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { drawSunsetFrame } from './drawSunsetFrame';
import { getSentenceText, SAMPLE_LESSONS, type SampleLesson } from './sampleLessons';

const OUTPUT_DIRECTORY = path.join(__dirname, 'media');
const MICROPHONE_PATH = path.join(__dirname, '../../e2e/support/microphone.wav');
const SAMPLE_RATE = 24_000;
const BYTES_PER_MS = (SAMPLE_RATE * 2) / 1000;
const PCM_FORMAT = ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const FRAME_RATE = 24;
const LEADING_SILENCE_MS = 400;
const MINIMUM_PAUSE_MS = 600;
const CUE_PADDING_MS = 150;
/** Relative pause lengths, repeated, so that the rhythm is not mechanical. */
const PAUSE_WEIGHTS = [1, 0.85, 1.2, 0.9, 1.1];

interface Cue {
  startMs: number;
  endMs: number;
  text: string;
}

function runFfmpeg(parameters: string[], input: Buffer): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...parameters], { input });
}

/** Returns PCM without silence at either end. */
function synthesizeLine(scriptLine: string, language: string): Buffer {
  const text = getSentenceText(scriptLine);
  const voice = `${language}+${scriptLine.startsWith('-') ? 'm3' : 'f3'}`;
  const wave = execFileSync('espeak-ng', ['-v', voice, '-s', '145', '--stdout', text]);
  const trimStart = 'silenceremove=start_periods=1:start_threshold=-55dB';
  const filter = `${trimStart},areverse,${trimStart},areverse,volume=0.8`;
  return runFfmpeg(['-i', '-', '-af', filter, ...PCM_FORMAT, '-'], wave);
}

function synthesizeLesson(lesson: SampleLesson): { pcm: Buffer; cues: Cue[] } {
  const clips = lesson.script.map((line) => synthesizeLine(line, lesson.language));
  const weights = clips.map((_, index) => PAUSE_WEIGHTS[index % PAUSE_WEIGHTS.length]);
  const speechMs = Buffer.concat(clips).length / BYTES_PER_MS;
  const pauseUnitMs =
    (lesson.durationMs - LEADING_SILENCE_MS - speechMs) /
    weights.reduce((sum, weight) => sum + weight);
  if (pauseUnitMs * Math.min(...weights) < MINIMUM_PAUSE_MS) {
    throw new Error(`durationMs of "${lesson.title}" is too short for ${speechMs} ms of speech.`);
  }

  const pcm = Buffer.alloc(lesson.durationMs * BYTES_PER_MS);
  let startMs = LEADING_SILENCE_MS;
  const cues = clips.map((clip, index) => {
    clip.copy(pcm, startMs * BYTES_PER_MS);
    const endMs = startMs + Math.ceil(clip.length / BYTES_PER_MS);
    const text = getSentenceText(lesson.script[index]);
    const cue = { startMs: startMs - CUE_PADDING_MS, endMs: endMs + CUE_PADDING_MS, text };
    startMs = endMs + Math.floor(pauseUnitMs * weights[index]);
    return cue;
  });
  return { pcm, cues };
}

function formatSubtitles(cues: Cue[], extension: 'srt' | 'vtt'): string {
  const formatTime = (timeMs: number): string =>
    new Date(timeMs)
      .toISOString()
      .slice(11, 23)
      .replace('.', extension === 'srt' ? ',' : '.');
  const blocks = cues.map(
    ({ startMs, endMs, text }, index) =>
      `${index + 1}\n${formatTime(startMs)} --> ${formatTime(endMs)}\n${text}\n`,
  );
  return (extension === 'vtt' ? ['WEBVTT\n', ...blocks] : blocks).join('\n');
}

function writeVideo(pcm: Buffer, durationMs: number, outputPath: string): void {
  const frameDirectory = mkdtempSync(path.join(tmpdir(), 'sayback-frames-'));
  const frameCount = (durationMs / 1000) * FRAME_RATE;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const framePath = path.join(frameDirectory, `${frameIndex}.svg`);
    writeFileSync(framePath, drawSunsetFrame(frameIndex / frameCount));
  }
  runFfmpeg(
    [
      ...[...PCM_FORMAT, '-i', '-'],
      ...['-framerate', String(FRAME_RATE), '-i', path.join(frameDirectory, '%d.svg')],
      ...['-c:v', 'libx264', '-crf', '21', '-g', String(FRAME_RATE * 2), '-pix_fmt', 'yuv420p'],
      ...['-c:a', 'aac', '-b:a', '48k', '-movflags', '+faststart', outputPath],
    ],
    pcm,
  );
  rmSync(frameDirectory, { recursive: true });
}

function writeLesson(lesson: SampleLesson): void {
  const { pcm, cues } = synthesizeLesson(lesson);
  const basePath = path.join(OUTPUT_DIRECTORY, lesson.baseName);
  if (lesson.mediaExtension === 'mp4') {
    writeVideo(pcm, lesson.durationMs, `${basePath}.mp4`);
  } else {
    runFfmpeg([...PCM_FORMAT, '-i', '-', '-b:a', '48k', `${basePath}.mp3`], pcm);
  }
  if (lesson.subtitleExtension) {
    const subtitles = formatSubtitles(cues, lesson.subtitleExtension);
    writeFileSync(`${basePath}.${lesson.subtitleExtension}`, subtitles);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
Object.values(SAMPLE_LESSONS).forEach(writeLesson);
runFfmpeg(
  [...PCM_FORMAT, '-i', '-', '-af', 'apad=pad_dur=0.5', '-ar', '16000', MICROPHONE_PATH],
  synthesizeLine('- Je voudrais un kilo de tomates, s’il vous plaît.', 'fr'),
);
