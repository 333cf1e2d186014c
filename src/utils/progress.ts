/**
 * `stepRatio` is the completed part of `step`, from 0 to 1. Await the result before synchronous
 * work, so that the screen can draw first.
 */
export type ProgressListener<Step extends string> = (
  step: Step,
  stepRatio: number,
) => Promise<void> | void;
