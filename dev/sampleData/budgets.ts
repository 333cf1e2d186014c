import type {SampleContext} from './sampleContext';

export async function addSampleBudgets(
  _context: SampleContext,
): Promise<void> {}
