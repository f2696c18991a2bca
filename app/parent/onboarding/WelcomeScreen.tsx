import { getLibraryFood } from '@child-meal-menu/catalog/library';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SignOutReason } from '../../session/installation';
import { startJoining } from '../../session/pairTablet';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DividedPlate } from '../../ui/DividedPlate';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { EmailForm, type EmailFormProps } from './EmailForm';
import { Introduction } from './Introduction';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useSignInLinkHandler, type SignInLink } from './useSignInLink';

const MIN_TABLET_SIDE = 600;
const MIN_PLATE_WIDTH = 96;
const MAX_PLATE_WIDTH = 320;
/** The height of everything but the plate, which shrinks to keep both actions in view. */
const RESERVED_HEIGHT = 520;
const PLATE_FOODS = ['chicken-nuggets', 'strawberries', 'crackers'].map(getLibraryFood);

const NOTICES = {
  revoked: {
    title: 'This phone was signed out',
    message:
      'Its kitchen and plates are still here. Sign in to see them. If the account was deleted, deleting the app erases them.',
  },
  accountDeleted: {
    title: 'Your account was deleted',
    message: 'Its kitchen, menus and plates were erased from this phone.',
  },
  unrequestedLink: {
    title: 'That link doesn’t work on this device',
    message: 'A link works once, on the device that asked for it. Ask for a new one here.',
  },
};

interface Props extends EmailFormProps {
  signOutReason?: SignOutReason;
  link: SignInLink | null;
}

export function WelcomeScreen({ signOutReason, link, ...formProps }: Props): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [hasUnrequestedLink, setHasUnrequestedLink] = useState(false);
  const join = useAction(() => startJoining(formProps.installation));
  useSignInLinkHandler(link, () => setHasUnrequestedLink(true));

  const noticeName = hasUnrequestedLink ? 'unrequestedLink' : signOutReason;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const fittedWidth = Math.min(height - RESERVED_HEIGHT * fontScale, width * 0.82, MAX_PLATE_WIDTH);
  const plateWidth = Math.max(noticeName ? fittedWidth / 2 : fittedWidth, MIN_PLATE_WIDTH);
  const joinButton = (
    <Button
      label="This is my child’s tablet"
      icon={Tablet}
      variant={isTablet ? 'primary' : 'text'}
      onPress={join.run}
    />
  );
  return (
    <Screen>
      <View style={styles.column}>
        <Introduction
          illustration={<DividedPlate width={plateWidth} foods={PLATE_FOODS} />}
          title={'You set the menu.\nThey choose.'}
          message="Calm picture menus, from your phone to your child’s tablet."
          align={isTablet ? 'center' : undefined}
        />
        {noticeName && !isKeyboardOpen && <Notice {...NOTICES[noticeName]} isAnnounced />}
        {isTablet ? (
          <>
            {!isKeyboardOpen && joinButton}
            <Card style={styles.parentCard}>
              <Text role="heading" variant="rowTitle">
                Or sign in as the parent
              </Text>
              <EmailForm {...formProps} buttonVariant="secondary" />
            </Card>
          </>
        ) : (
          <>
            <EmailForm {...formProps} />
            {joinButton}
          </>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          Child Meal Menu is not therapy or medical advice.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  parentCard: { marginTop: SPACING.xs },
});
