import billing from './billing.json';
import common from './common.json';
import editor from './editor.json';
import fileImport from './import.json';
import library from './library.json';
import playback from './playback.json';
import player from './player.json';
import settings from './settings.json';
import storage from './storage.json';
import subtitles from './subtitles.json';

export const zhHans = {
  billing,
  common,
  editor,
  import: fileImport,
  library,
  playback,
  player,
  settings,
  storage,
  subtitles,
};
