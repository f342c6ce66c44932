import { type ByteParts, createVersionedAtom, encodeUint32 } from './atoms';

/** A player finds a frame by adding the sizes before it to the offset of its chunk. */
const FRAMES_PER_CHUNK = 256;

/** Collects the sizes of frames that are stored end to end, in 4 bytes of memory per frame. */
export class SampleTable {
  frameCount = 0;
  byteCount = 0;
  private readonly chunkOffsets: number[] = [];
  private readonly encodedSizes: ByteParts = [];
  private lastChunkSizes: number[] = [];

  addFrame(sizeBytes: number): void {
    if (this.lastChunkSizes.length === FRAMES_PER_CHUNK) {
      this.encodedSizes.push(encodeUint32(this.lastChunkSizes));
      this.lastChunkSizes = [];
    }
    if (this.lastChunkSizes.length === 0) this.chunkOffsets.push(this.byteCount);
    this.lastChunkSizes.push(sizeBytes);
    this.frameCount++;
    this.byteCount += sizeBytes;
  }

  /** Encodes the time, chunk, size and offset tables for frames that start at `dataOffset`. */
  encodeAtoms(samplesPerFrame: number, dataOffset: number): ByteParts[] {
    const chunkCount = this.chunkOffsets.length;
    // Each entry: the first chunk of a run, its frames per chunk, and its sample description.
    const chunkRuns = [[chunkCount, this.lastChunkSizes.length, 1]];
    if (chunkCount > 1) chunkRuns.unshift([1, FRAMES_PER_CHUNK, 1]);

    return [
      createVersionedAtom('stts', {}, encodeUint32([1, this.frameCount, samplesPerFrame])),
      createVersionedAtom('stsc', {}, encodeUint32([chunkRuns.length, ...chunkRuns.flat()])),
      createVersionedAtom(
        'stsz',
        {},
        encodeUint32([0, this.frameCount]), // No common size; the entry count.
        this.encodedSizes,
        encodeUint32(this.lastChunkSizes),
      ),
      createVersionedAtom(
        'stco',
        {},
        encodeUint32([chunkCount]),
        encodeUint32(this.chunkOffsets.map((offset) => dataOffset + offset)),
      ),
    ];
  }
}
