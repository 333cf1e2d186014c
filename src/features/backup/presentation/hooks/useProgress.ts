import {useState} from 'react';
import {shallow} from 'zustand/shallow';

import {
  calculateProgress,
  type Operation,
  type Progress,
  type ProgressListener,
} from '../../domain/progress';

interface ProgressRunner {
  /** Null while nothing runs. */
  progress: Progress | null;
  runWithProgress<Result>(
    operation: Operation,
    run: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result>;
}

export function useProgress(): ProgressRunner {
  const [progress, setProgress] = useState<Progress | null>(null);

  async function runWithProgress<Result>(
    operation: Operation,
    run: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    let shownProgress: Progress = {operation, stepIndex: 0, percentage: 0};
    setProgress(shownProgress);
    try {
      return await run((step, stepRatio) => {
        const nextProgress = calculateProgress(operation, step, stepRatio);
        // Thousands of images cause at most about a hundred renders.
        if (shallow(nextProgress, shownProgress)) return;
        shownProgress = nextProgress;
        setProgress(nextProgress);
      });
    } finally {
      setProgress(null);
    }
  }

  return {progress, runWithProgress};
}
