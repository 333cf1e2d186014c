/** Metro resolves an asset import to its asset registry id. */
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.css';

declare module '*.svg' {
  const assetId: number;
  export default assetId;
}
