/** The steps of each long operation, in order. */
export const OPERATION_STEPS = {
  export: ['writeRecords', 'copyImages', 'createArchive'],
  open: ['extractArchive', 'validateRecords'],
  restore: ['restoreImages', 'restoreRecords', 'deleteOldFiles'],
  deleteAll: ['deleteRecords', 'deleteOldFiles'],
} as const;

export type Operation = keyof typeof OPERATION_STEPS;

type Step = (typeof OPERATION_STEPS)[Operation][number];

/** `stepRatio` is the completed part of `step`, from 0 to 1. */
export type ProgressListener = (step: Step, stepRatio: number) => void;

export interface Progress {
  operation: Operation;
  stepIndex: number;
  /** The completed part of the whole operation, as an integer from 0 to 100. */
  percentage: number;
}

export function calculateProgress(
  operation: Operation,
  step: Step,
  stepRatio: number,
): Progress {
  const steps: readonly Step[] = OPERATION_STEPS[operation];
  const stepIndex = steps.indexOf(step);
  const percentage = Math.floor(((stepIndex + stepRatio) / steps.length) * 100);
  return {operation, stepIndex, percentage};
}
