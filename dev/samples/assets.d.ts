// Metro turns each of these files into a reference that `Asset.fromModule` accepts.
declare module '*.mp3' {
  const assetModule: number;
  export default assetModule;
}
declare module '*.mp4' {
  const assetModule: number;
  export default assetModule;
}
declare module '*.srt' {
  const assetModule: number;
  export default assetModule;
}
declare module '*.vtt' {
  const assetModule: number;
  export default assetModule;
}
