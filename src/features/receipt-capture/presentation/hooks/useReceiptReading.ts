import {useEffect, useEffectEvent, useState} from 'react';

import {getReceiptImageUri} from '@/features/receipts/data/receiptImages';
import {useServices} from '@/providers/ServicesContext';
import {useToday} from '@/providers/TodayProvider';

import {
  createReceiptReading,
  EMPTY_READING,
  type ReceiptReading,
} from '../../domain/receiptReading';

const READ_TIMEOUT_MS = 15_000;

export interface ReadResult {
  status: 'read' | 'unreadable' | 'skipped';
  reading: ReceiptReading;
}

const UNREADABLE_RESULT: ReadResult = {
  status: 'unreadable',
  reading: EMPTY_READING,
};
const SKIPPED_RESULT: ReadResult = {status: 'skipped', reading: EMPTY_READING};

interface ReadState {
  /** Null while the read is in progress. */
  result: ReadResult | null;
  skipReading(): void;
}

/** The first of the read, the timeout and `skipReading` sets the result, which then never changes. */
export function useReceiptReading(imageFileName: string | null): ReadState {
  const {fileSystem, textReader} = useServices();
  const today = useToday();
  const [result, setResult] = useState(
    imageFileName === null ? SKIPPED_RESULT : null,
  );

  const readImage = useEffectEvent(
    async (fileName: string): Promise<ReadResult> => {
      const recognizedText = await textReader.read(
        getReceiptImageUri(fileSystem, fileName),
      );
      const reading = createReceiptReading(recognizedText, today);
      return reading ? {status: 'read', reading} : UNREADABLE_RESULT;
    },
  );

  useEffect(() => {
    if (imageFileName === null) return undefined;
    const timer = setTimeout(
      () => setResult(current => current ?? UNREADABLE_RESULT),
      READ_TIMEOUT_MS,
    );
    readImage(imageFileName)
      .catch(() => UNREADABLE_RESULT)
      .then(readResult => setResult(current => current ?? readResult));
    return () => clearTimeout(timer);
  }, [imageFileName]);

  return {
    result,
    skipReading: () => setResult(current => current ?? SKIPPED_RESULT),
  };
}
