declare module '*.mp3' {
  const assetId: number;
  export default assetId;
}
