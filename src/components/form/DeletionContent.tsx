import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Notice, Text, type Option} from '@/components/ui';

import {SelectField} from './SelectField';

export interface DeletionProps {
  /** The records that can take over the references. */
  targets: readonly Option<string>[];
  /** Allows deleting the only record, provided that nothing refers to it. */
  canDeleteLast?: boolean;
  messages: {unused: string; inUse: string; blocked: string};
  blockedAction?: {label: string; onPress(): void};
  isDeleting: boolean;
  onConfirm(targetId: string | null): Promise<void>;
}

function ReassignmentForm({
  targets,
  messages,
  isDeleting,
  onConfirm,
}: DeletionProps): ReactNode {
  const {t} = useTranslation();
  const [targetId, setTargetId] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitTarget(): Promise<void> {
    setIsSubmitted(true);
    if (targetId !== null) await onConfirm(targetId);
  }

  return (
    <>
      <Text color="muted">{messages.inUse}</Text>
      <SelectField
        label={t('recordEditor.moveTo')}
        options={targets}
        value={targetId}
        error={
          isSubmitted && targetId === null
            ? 'recordEditor.targetRequired'
            : undefined
        }
        onChange={setTargetId}
      />
      <Button
        label={t('recordEditor.moveAndDelete')}
        variant="destructive"
        isBusy={isDeleting}
        onPress={submitTarget}
      />
    </>
  );
}

export function DeletionContent({
  isInUse,
  ...props
}: DeletionProps & {isInUse: boolean}): ReactNode {
  const {t} = useTranslation();
  const {
    targets,
    canDeleteLast = false,
    messages,
    blockedAction,
    isDeleting,
    onConfirm,
  } = props;

  if (targets.length === 0 && (isInUse || !canDeleteLast)) {
    return (
      <Notice
        variant="warning"
        message={messages.blocked}
        action={blockedAction}
      />
    );
  }
  if (isInUse) return <ReassignmentForm {...props} />;
  return (
    <>
      <Text color="muted">{messages.unused}</Text>
      <Button
        label={t('common.delete')}
        variant="destructive"
        isBusy={isDeleting}
        onPress={() => onConfirm(null)}
      />
    </>
  );
}
