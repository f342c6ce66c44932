export const MAX_DURATION_HOURS = 24;
export const MAX_DURATION_MS = MAX_DURATION_HOURS * 60 * 60 * 1000;
export const MAX_DIRECTORY_FILE_COUNT = 10_000;
/** The chosen directory is level 1. */
export const MAX_DIRECTORY_DEPTH = 16;
export const MAX_FOLDER_NAME_LENGTH = 80;
/** The longest file name, so that an imported title can always be saved again. */
export const MAX_TITLE_LENGTH = 255;
