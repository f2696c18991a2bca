import { NicknameSchema } from '@child-meal-menu/contracts/family';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useAction } from '../../ui/useAction';
import { useParentClient } from '../ParentClientContext';
import { updateFamily } from './family';
import { NicknameField } from './NicknameField';
import { useFamily } from './useFamily';

export function NicknameRow(): ReactElement {
  const client = useParentClient();
  const { childNickname } = useFamily();
  const [isOpen, setIsOpen] = useState(false);
  // The draft outlives the sheet, so that a stray tap outside it loses no typing.
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const text = draft ?? childNickname;

  const save = useAction(async () => {
    const result = v.safeParse(NicknameSchema, text);
    if (!result.success) return setError(result.issues[0].message);
    await updateFamily(client, { childNickname: result.output });
    setIsOpen(false);
    setDraft(null);
  }, 'Couldn’t save the nickname. Please try again.');

  return (
    <>
      <ListRow
        icon={UserRound}
        title="Nickname"
        subtitle={childNickname}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Change the nickname"
        onClose={() => setIsOpen(false)}
        footer={<Button label="Save" isBusy={save.isBusy} onPress={save.run} />}
      >
        <NicknameField
          value={text}
          error={error}
          autoFocus
          onChangeText={(nextText) => {
            setDraft(nextText);
            setError(null);
          }}
          onSubmitEditing={save.run}
        />
      </Sheet>
    </>
  );
}
