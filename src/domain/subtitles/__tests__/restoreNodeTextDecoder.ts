import { TextDecoder } from 'node:util';

// jest-expo installs Expo's UTF-8-only TextDecoder beside Node's Buffer. @exodus/bytes takes Buffer
// as proof of a complete TextDecoder and throws on import. Hermes has no Buffer and is unaffected.
globalThis.TextDecoder = TextDecoder;
