import type {SampleContext} from './sampleContext';

export async function addSampleKitchen(
  _context: SampleContext,
): Promise<void> {}
