/** Metro resolves an image to the id of its entry in the asset registry. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
