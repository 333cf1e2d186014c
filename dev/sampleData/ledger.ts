import type {SampleContext} from './sampleContext';

export async function addSampleLedger(_context: SampleContext): Promise<void> {}
