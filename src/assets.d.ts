declare module '*.webp' {
  /** The Metro asset id. */
  const assetId: number;
  export default assetId;
}
