declare module '*.ttf' {
  /** Metro resolves a font file to an asset id. */
  const assetId: number;
  export default assetId;
}
