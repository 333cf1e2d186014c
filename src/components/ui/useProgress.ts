import {useState} from 'react';

import type {ProgressListener} from '@/utils/progress';

export interface Progress {
  title: string;
  stepLabels: string[];
  stepIndex: number;
  /** The completed part of the whole operation, as an integer from 0 to 100. */
  percentage: number;
}

export interface ProgressRunner {
  /** Null while nothing runs. */
  progress: Progress | null;
  /** `labelsByStep` lists the steps in the order in which `run` reports them. */
  runWithProgress<Step extends string, Result>(
    title: string,
    labelsByStep: Record<Step, string>,
    run: (onProgress: ProgressListener<Step>) => Promise<Result>,
  ): Promise<Result>;
}

function yieldToRenderer(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export function useProgress(): ProgressRunner {
  const [progress, setProgress] = useState<Progress | null>(null);

  const runWithProgress: ProgressRunner['runWithProgress'] = async (
    title,
    labelsByStep,
    run,
  ) => {
    const steps = Object.keys(labelsByStep);
    let shownProgress: Progress = {
      title,
      stepLabels: Object.values(labelsByStep),
      stepIndex: 0,
      percentage: 0,
    };
    setProgress(shownProgress);
    try {
      await yieldToRenderer();
      return await run(async (step, stepRatio) => {
        const stepIndex = steps.indexOf(step);
        const percentage = Math.floor(
          ((stepIndex + stepRatio) / steps.length) * 100,
        );
        // Thousands of reports cause at most about a hundred renders.
        if (
          stepIndex === shownProgress.stepIndex &&
          percentage === shownProgress.percentage
        )
          return;
        shownProgress = {...shownProgress, stepIndex, percentage};
        setProgress(shownProgress);
        await yieldToRenderer();
      });
    } finally {
      setProgress(null);
    }
  };

  return {progress, runWithProgress};
}
