export const VALID_VTT = {
  name: 'lesson.vtt',
  content: `WEBVTT

00:01.000 --> 00:03.500
<i>Un billet</i> pour Lyon.

00:04.000 --> 00:07.250
Un aller simple ?
`,
};

/** The timing on line 6 is malformed. */
export const BROKEN_SRT = {
  name: 'broken.srt',
  content: `1
00:00:01,000 --> 00:00:02,000
Bonjour.

2
00:00:xx,000 --> 00:00:04,000
Au revoir.
`,
};
