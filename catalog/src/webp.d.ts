declare module '*.webp' {
  /** Metro's asset id, which Image takes as its source. */
  const assetId: number;
  export default assetId;
}
