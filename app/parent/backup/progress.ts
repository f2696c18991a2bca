/** Receives the completed part of a task, as an integer from 0 to 100. */
export type ProgressListener = (percent: number) => void;

/** Returns a function to call after each of stepCount steps. */
export function createStepCounter(stepCount: number, onProgress?: ProgressListener): () => void {
  let completedCount = 0;
  return () => {
    completedCount += 1;
    onProgress?.(Math.floor((100 * completedCount) / stepCount));
  };
}
