import { useState } from 'react';
import { useParentClient } from '../ParentClientContext';
import { describeRestoreCounts, describeRestoreError } from './backupText';
import { restoreBackup } from './restoreBackup';
import { useFileTask, type FileTask } from './useFileTask';

interface NicknameQuestion {
  backupNickname: string;
  isOpen: boolean;
  submitAnswer(isConfirmed: boolean): void;
}

export interface RestoreTask extends FileTask {
  resultMessage: string | null;
  question: NicknameQuestion | null;
}

export function useRestore(): RestoreTask {
  const client = useParentClient();
  const [resultMessage, setResultMessage] = useState<string | null>(null);
  const [question, setQuestion] = useState<NicknameQuestion | null>(null);

  function confirmNickname(backupNickname: string): Promise<boolean> {
    return new Promise((resolve) => {
      function submitAnswer(isConfirmed: boolean): void {
        setQuestion({ backupNickname, isOpen: false, submitAnswer });
        resolve(isConfirmed);
      }
      setQuestion({ backupNickname, isOpen: true, submitAnswer });
    });
  }

  const task = useFileTask(async (onProgress) => {
    setResultMessage(null);
    const counts = await restoreBackup(client, confirmNickname, onProgress);
    setResultMessage(counts && describeRestoreCounts(counts));
  }, describeRestoreError);

  return { ...task, resultMessage, question };
}
