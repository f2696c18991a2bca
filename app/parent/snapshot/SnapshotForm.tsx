import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { STORAGE_FAILURE_MESSAGE } from '../backup/backupText';
import { FileTaskButton } from '../backup/FileTaskButton';
import { useFileTask } from '../backup/useFileTask';
import { formatCount } from '../formatCount';
import type { Insights } from '../insights/insightsAggregator';
import { useIsKeyboardOpen } from '../onboarding/useIsKeyboardOpen';
import { useParentClient } from '../ParentClientContext';
import { shareSnapshot } from './shareSnapshot';
import { MAX_QUESTIONS_LENGTH } from './snapshotQuestions';
import { SnapshotSummary } from './SnapshotSummary';
import { useQuestions } from './useQuestions';

const SAVE_FAILURE_MESSAGE = 'Couldn’t keep these for later. They will still be in this PDF.';

interface Props {
  header: ReactElement;
  rangeFields: ReactElement;
  insights: Insights;
  /** Whether insights still belongs to the previous dates of rangeFields. */
  isStale: boolean;
}

export function SnapshotForm({ header, rangeFields, insights, isStale }: Props): ReactElement {
  const client = useParentClient();
  const questions = useQuestions();
  // iOS does not scroll a multiline field above the keyboard, so the summary above it is hidden.
  const isKeyboardOpen = useIsKeyboardOpen();
  // It also stays hidden for an error, which says why the button is disabled.
  const isEditing = isKeyboardOpen || questions.validationError !== null;
  // Notes are private, so the parent turns them on for each Snapshot.
  const [includesNotes, setIncludesNotes] = useState(false);
  const noteCount = insights.notes.length;
  const task = useFileTask(
    (onProgress) => {
      Keyboard.dismiss();
      const options = { insights, questions: questions.text.trim(), includesNotes };
      return shareSnapshot(client, options, onProgress);
    },
    () => STORAGE_FAILURE_MESSAGE,
  );
  const footer = (
    <FileTaskButton
      task={task}
      label="Print or share PDF"
      busyLabel="Creating…"
      errorTitle="Couldn’t create the PDF"
      icon={Share}
      isDisabled={isStale || questions.validationError !== null}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {!isEditing && rangeFields}
      {!isEditing && <SnapshotSummary insights={insights} />}
      <TextField
        label="Your questions (optional)"
        placeholder="What would you like to ask? It goes at the top of page 1."
        value={questions.text}
        onChangeText={questions.changeText}
        error={questions.validationError ?? (questions.hasSaveFailed ? SAVE_FAILURE_MESSAGE : null)}
        counterLimit={MAX_QUESTIONS_LENGTH}
        multiline
      />
      {noteCount > 0 && (
        <Card isList>
          <SwitchRow
            title="Include my notes"
            subtitle={`${formatCount(noteCount, 'note')} on these plates`}
            isOn={includesNotes}
            onChange={setIncludesNotes}
          />
        </Card>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Made on this phone. Your email address is not in it.
      </Text>
    </Screen>
  );
}
