export function createFakePlaybackServices(_dependencies) {
  return {};
}
