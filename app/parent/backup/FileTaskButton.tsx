import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { FileTask } from './useFileTask';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant' | 'isDisabled'
> {
  task: FileTask;
  busyLabel: string;
  errorTitle: string;
}

/** Shows the task's progress in its label, and its failure above it. */
export function FileTaskButton({
  task,
  label,
  busyLabel,
  errorTitle,
  ...buttonProps
}: Props): ReactElement {
  const { run, isBusy, percent, errorMessage } = task;
  const progressLabel = percent === null ? busyLabel : `${busyLabel} ${percent}%`;
  useAnnouncement(isBusy ? busyLabel : null);
  useAnnouncement(errorMessage && `${errorTitle}. ${errorMessage}`);
  return (
    <>
      {errorMessage !== null && <Notice title={errorTitle} message={errorMessage} />}
      <Button
        {...buttonProps}
        label={isBusy ? progressLabel : label}
        isBusy={isBusy}
        onPress={run}
      />
    </>
  );
}
