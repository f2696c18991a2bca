import { getLibraryFood } from '@child-meal-menu/catalog/library';
import { NicknameSchema } from '@child-meal-menu/contracts/family';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { resetSession } from '../../session/endSession';
import type { Installation } from '../../session/installation';
import { createFamily } from '../../session/signIn';
import { Button } from '../../ui/Button';
import { DividedPlate } from '../../ui/DividedPlate';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { NicknameField } from '../settings/NicknameField';
import { Introduction } from './Introduction';
import { UNREACHABLE_MESSAGE } from './signInMessages';
import { useFieldSubmit } from './useFieldSubmit';

const PLATE_FOODS = ['mac-and-cheese', 'apple-slices', 'peas'].map(getLibraryFood);

interface Props {
  installation: Installation;
  email: string;
}

export function ChildProfileScreen({ installation, email }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const [nickname, setNickname] = useState('');
  const signOut = useAction(() => resetSession(installation));
  const { submit, isBusy, error, clearError } = useFieldSubmit({
    schema: NicknameSchema,
    onSubmit: (childNickname) => createFamily(installation, childNickname),
    describeError: () => UNREACHABLE_MESSAGE,
  });
  const signOutButton = <Button label="Sign out" variant="text" isCompact onPress={signOut.run} />;
  return (
    <Screen header={<NavigationHeader trailing={signOutButton} />}>
      <Introduction
        illustration={<DividedPlate width={height / 4} foods={PLATE_FOODS} />}
        title="Who is choosing?"
        message="A first name or a nickname is all that we ask about your child."
      />
      <NicknameField
        value={nickname}
        error={error}
        onChangeText={(text) => {
          setNickname(text);
          clearError();
        }}
        onSubmitEditing={() => submit(nickname)}
      />
      <Button label="Continue" isBusy={isBusy} onPress={() => submit(nickname)} />
      <Text variant="caption" color="textSecondary" align="center">
        {`Signed in as ${email}`}
      </Text>
    </Screen>
  );
}
