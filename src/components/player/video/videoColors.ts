/** The colors around and over a picture, which are the same in both schemes. */
export const VIDEO_COLORS = {
  letterbox: '#000000',
  scrim: 'rgba(0, 0, 0, 0.78)',
  transparentScrim: 'rgba(0, 0, 0, 0)',
  panel: 'rgba(0, 0, 0, 0.55)',
};
