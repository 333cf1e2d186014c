import {useMemo} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';

import {
  createLineClassifier,
  type ClassifiedLine,
} from '../../domain/review/classifyLines';
import type {ReviewContext} from '../../domain/review/reviewContext';
import type {ReviewLine} from '../../domain/review/reviewLine';
import type {ReviewFormApi} from './useReviewForm';

export interface ReviewLines {
  lines: ClassifiedLine[];
  classifyLine(line: ReviewLine): ClassifiedLine;
  addLine(line: ReviewLine): void;
  updateLine(lineId: string, changes: Partial<ReviewLine>): void;
  /** Offers undo. */
  removeLine(lineId: string): void;
}

export function useReviewLines(
  {control, getValues}: ReviewFormApi,
  context: ReviewContext,
): ReviewLines {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const {field} = useController({control, name: 'lines'});
  const date = useWatch({control, name: 'date'});
  const classifyLine = useMemo(
    () => createLineClassifier(date, context),
    [date, context],
  );
  const lines = useMemo(
    () => field.value.map(classifyLine),
    [field.value, classifyLine],
  );

  // Undo calls this from an earlier render, so it cannot use `field.value`.
  function insertLine(line: ReviewLine, index: number): void {
    const currentLines = getValues('lines');
    field.onChange([
      ...currentLines.slice(0, index),
      line,
      ...currentLines.slice(index),
    ]);
  }

  function updateLine(lineId: string, changes: Partial<ReviewLine>): void {
    field.onChange(
      field.value.map(line =>
        line.id === lineId ? {...line, ...changes} : line,
      ),
    );
  }

  function removeLine(lineId: string): void {
    const index = field.value.findIndex(line => line.id === lineId);
    const removedLine = field.value[index];
    if (!removedLine) return;
    field.onChange(field.value.filter(line => line !== removedLine));
    showToast({
      message: t('receiptLines.removed', {name: removedLine.name}),
      onUndo: () => insertLine(removedLine, index),
    });
  }

  return {
    lines,
    classifyLine,
    addLine: line => insertLine(line, lines.length),
    updateLine,
    removeLine,
  };
}
