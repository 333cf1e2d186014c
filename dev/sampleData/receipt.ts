import type {SampleContext} from './sampleContext';

export async function addSampleReceipt(
  _context: SampleContext,
  _imagePath: string,
): Promise<void> {}
