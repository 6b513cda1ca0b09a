declare module '*.css';

declare module '*.wav' {
  /** A Metro asset id. */
  const assetId: number;
  export default assetId;
}
