declare module '*.wav' {
  /** Metro's id for the bundled asset. */
  const assetId: number;
  export default assetId;
}
