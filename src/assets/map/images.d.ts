/** Metro resolves an image to the id of its asset, which holds every pixel density. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
