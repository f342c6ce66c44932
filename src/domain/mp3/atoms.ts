/** Bytes in pieces, so that nesting an atom in another copies no data. */
export type ByteParts = Uint8Array[];

export const ATOM_HEADER_BYTES = 8;

export function countBytes(parts: ByteParts): number {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

export function joinBytes(parts: ByteParts): Uint8Array {
  const bytes = new Uint8Array(countBytes(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeText(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function encodeUint16(values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value >> 8, value]));
}

export function encodeUint32(values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

export function encodeUint64(values: number[]): Uint8Array {
  return encodeUint32(values.flatMap((value) => [Math.floor(value / 2 ** 32), value % 2 ** 32]));
}

export function encodeAtomHeader(type: string, contentBytes: number): ByteParts {
  return [encodeUint32([ATOM_HEADER_BYTES + contentBytes]), encodeText(type)];
}

export function createAtom(type: string, ...contents: (Uint8Array | ByteParts)[]): ByteParts {
  const parts = ([] as ByteParts).concat(...contents);
  return encodeAtomHeader(type, countBytes(parts)).concat(parts);
}

/** Creates an atom that starts with a version byte and 24 flag bits. */
export function createVersionedAtom(
  type: string,
  { version = 0, flags = 0 },
  ...contents: (Uint8Array | ByteParts)[]
): ByteParts {
  return createAtom(type, encodeUint32([(version << 24) | flags]), ...contents);
}
