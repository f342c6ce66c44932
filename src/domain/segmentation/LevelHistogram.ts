import { convertDbfsToLevel, MAXIMUM_LEVEL } from './levelScale';

/** This level and those below it are digital silence, which says nothing about the noise floor. */
export const DIGITAL_SILENCE_LEVEL = Math.round(convertDbfsToLevel(-90));

const NOISE_FLOOR_FRACTION = 0.1;
const PEAK_FRACTION = 0.7;

/** A percentile moves little when the window slides, so each search resumes from the last result. */
interface PercentileCursor {
  level: number;
  /** The number of counted buckets below `level`. */
  lowerCount: number;
}

/** Counts the audible levels in a sliding window of `peaks`. */
export class LevelHistogram {
  audibleCount = 0;
  private readonly counts = new Int32Array(MAXIMUM_LEVEL + 1);
  private readonly noiseFloorCursor: PercentileCursor = { level: 0, lowerCount: 0 };
  private readonly peakCursor: PercentileCursor = { level: 0, lowerCount: 0 };
  private startIndex: number;
  private endIndex: number;

  /** The window is empty and at `startIndex`. */
  constructor(
    private readonly peaks: Uint8Array,
    startIndex: number,
  ) {
    this.startIndex = startIndex;
    this.endIndex = startIndex;
  }

  /** Neither end may move backward. */
  slideWindow(startIndex: number, endIndex: number): void {
    this.countBuckets(this.endIndex, endIndex, 1);
    this.countBuckets(this.startIndex, startIndex, -1);
    this.startIndex = startIndex;
    this.endIndex = endIndex;
  }

  /** Requires a positive `audibleCount`. */
  findNoiseFloor(): number {
    return this.findPercentile(this.noiseFloorCursor, NOISE_FLOOR_FRACTION);
  }

  /** Requires a positive `audibleCount`. */
  findPeak(): number {
    return this.findPercentile(this.peakCursor, PEAK_FRACTION);
  }

  private countBuckets(startIndex: number, endIndex: number, increment: 1 | -1): void {
    const { peaks, counts } = this;
    const noiseFloorLevel = this.noiseFloorCursor.level;
    const peakLevel = this.peakCursor.level;
    let audibleCount = 0;
    let belowNoiseFloorCount = 0;
    let belowPeakCount = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const level = peaks[index];
      if (level <= DIGITAL_SILENCE_LEVEL) continue;
      counts[level] += increment;
      audibleCount += increment;
      if (level < noiseFloorLevel) belowNoiseFloorCount += increment;
      if (level < peakLevel) belowPeakCount += increment;
    }
    this.audibleCount += audibleCount;
    this.noiseFloorCursor.lowerCount += belowNoiseFloorCount;
    this.peakCursor.lowerCount += belowPeakCount;
  }

  private findPercentile(cursor: PercentileCursor, fraction: number): number {
    const { counts } = this;
    const rank = Math.ceil(this.audibleCount * fraction);
    while (cursor.lowerCount >= rank) cursor.lowerCount -= counts[--cursor.level];
    while (cursor.lowerCount + counts[cursor.level] < rank) {
      cursor.lowerCount += counts[cursor.level++];
    }
    return cursor.level;
  }
}
