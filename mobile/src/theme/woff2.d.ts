declare module '*.woff2' {
  const assetUri: string;
  export default assetUri;
}
