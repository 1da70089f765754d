declare module '*.webp' {
  /** The id that Metro's asset registry gives the image. */
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
