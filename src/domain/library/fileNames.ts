import type { MediaType } from './types';

const AUDIO_EXTENSIONS = new Set(
  'aac ac3 aif aifc aiff amr ape caf flac m4a m4b mka mp2 mp3 oga ogg opus wav weba wma'.split(' '),
);
const VIDEO_EXTENSIONS = new Set(
  '3g2 3gp avi flv m2ts m4v mkv mov mp4 mpeg mpg mts ogv rm rmvb ts webm wmv'.split(' '),
);
const SUBTITLE_EXTENSIONS = new Set(['srt', 'vtt']);
const UNSUPPORTED_SUBTITLE_EXTENSIONS = new Set(['ass', 'lrc', 'smi', 'ssa', 'sub', 'ttml']);
const SYSTEM_NAMES = new Set([
  'thumbs.db',
  'ehthumbs.db',
  'desktop.ini',
  'icon\r',
  '__macosx',
  '$recycle.bin',
  'system volume information',
  'lost.dir',
  '@eadir',
]);
/** An extension has a letter: the ".10" of "Unit 1.10" is part of the name. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])([a-z0-9]{1,8})$/i;

/** Lower case and without the dot; '' when there is none. It is safe in a path. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? '';
}

export function getBaseName(fileName: string): string {
  return fileName.normalize('NFC').replace(EXTENSION_PATTERN, '');
}

/** The type that the extension suggests; only a probe confirms it. */
export function guessMediaType(fileName: string): MediaType | null {
  const extension = getExtension(fileName);
  if (AUDIO_EXTENSIONS.has(extension)) return 'audio';
  return VIDEO_EXTENSIONS.has(extension) ? 'video' : null;
}

export function isSubtitleFile(fileName: string): boolean {
  return SUBTITLE_EXTENSIONS.has(getExtension(fileName));
}

export function isUnsupportedSubtitleFile(fileName: string): boolean {
  return UNSUPPORTED_SUBTITLE_EXTENSIONS.has(getExtension(fileName));
}

export function isHiddenName(name: string): boolean {
  return name.startsWith('.') || SYSTEM_NAMES.has(name.toLowerCase());
}

/** One segment of a linked path. A cloud provider allows "/" in a name, so it is escaped. */
export function encodePathSegment(name: string): string {
  return name.normalize('NFC').replace(/[%/]/g, encodeURIComponent);
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === ''
    ? encodePathSegment(name)
    : `${directoryPath}/${encodePathSegment(name)}`;
}
