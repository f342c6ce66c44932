import fc from 'fast-check';

import { DIGITAL_SILENCE_LEVEL, LevelHistogram } from '../LevelHistogram';

test('the percentiles of a sliding window equal those of its sorted audible levels', () => {
  const levels = fc.uint8Array({ maxLength: 300, size: 'max' });

  fc.assert(
    fc.property(levels, fc.integer({ min: 1, max: 50 }), (peaks, windowLength) => {
      const histogram = new LevelHistogram(peaks, 0);
      for (let start = 0; start + windowLength <= peaks.length; start += 7) {
        const audibleLevels = peaks
          .slice(start, start + windowLength)
          .filter((level) => level > DIGITAL_SILENCE_LEVEL)
          .sort();
        const getPercentile = (fraction) =>
          audibleLevels[Math.ceil(audibleLevels.length * fraction) - 1];

        histogram.slideWindow(start, start + windowLength);

        expect(histogram.audibleCount).toBe(audibleLevels.length);
        if (audibleLevels.length === 0) continue;
        expect(histogram.findNoiseFloor()).toBe(getPercentile(0.1));
        expect(histogram.findPeak()).toBe(getPercentile(0.7));
      }
    }),
  );
});
