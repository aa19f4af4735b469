/** Cancellation and progress of a long job. */
export interface JobOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}
