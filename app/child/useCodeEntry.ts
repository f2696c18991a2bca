import { PAIR_CODE_LENGTH } from '@child-meal-menu/contracts/pairing';
import { useState } from 'react';
import type { Installation } from '../session/installation';
import { pairTablet, type PairResult } from '../session/pairTablet';

export type EntryStatus = 'typing' | 'checking' | PairResult;

interface CodeEntry {
  code: string;
  status: EntryStatus;
  appendCharacter: (character: string) => void;
  deleteCharacter: () => void;
  resubmitCode: () => void;
}

/** Holds the typed family code, and submits it with its last character. */
export function useCodeEntry(installation: Installation): CodeEntry {
  const [code, setCode] = useState('');
  const [status, setStatus] = useState<EntryStatus>('typing');

  async function submitCode(completeCode: string): Promise<void> {
    setStatus('checking');
    const result = await pairTablet(installation, completeCode).catch(
      (error: unknown): PairResult => {
        installation.services.logger.logError('Storing the pairing failed', error);
        return 'unreachable';
      },
    );
    setStatus(result);
    if (result === 'codeInvalid' || result === 'locked') {
      setCode('');
    }
  }

  function changeCode(nextCode: string): void {
    if (status === 'checking' || status === 'paired' || nextCode.length > PAIR_CODE_LENGTH) {
      return;
    }
    setCode(nextCode);
    setStatus('typing');
    if (nextCode.length === PAIR_CODE_LENGTH) {
      void submitCode(nextCode);
    }
  }

  return {
    code,
    status,
    appendCharacter: (character) => changeCode(code + character),
    deleteCharacter: () => changeCode(code.slice(0, -1)),
    resubmitCode: () => changeCode(code),
  };
}
