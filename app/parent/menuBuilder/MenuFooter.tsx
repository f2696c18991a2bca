import { countCodePoints } from '@child-meal-menu/contracts/text';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useContentWidth } from '../../ui/useContentWidth';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useFamily } from '../settings/useFamily';

// Outside these limits the nickname would stack the buttons, leaving little room above the keyboard.
const MAX_NICKNAME_LENGTH = 4;
const MIN_CONTENT_WIDTH = 335;

interface Props {
  isSaved: boolean;
  onSave(): void;
  onSend(): void;
}

export function MenuFooter({ isSaved, onSave, onSend }: Props): ReactElement {
  const { childNickname } = useFamily();
  const isLargeText = useIsLargeText();
  const hasRoomForNickname =
    useContentWidth() >= MIN_CONTENT_WIDTH &&
    !isLargeText &&
    countCodePoints(childNickname) <= MAX_NICKNAME_LENGTH;
  const saveLabel = isSaved ? 'Saved' : 'Save menu';
  const sendLabel = `Send to ${childNickname}`;
  return (
    <ButtonRow>
      <Button
        label={isLargeText && !isSaved ? 'Save' : saveLabel}
        aria-label={saveLabel}
        icon={isSaved ? BookmarkCheck : Bookmark}
        variant="secondary"
        isDisabled={isSaved}
        onPress={onSave}
      />
      <Button
        label={hasRoomForNickname ? sendLabel : 'Send'}
        aria-label={sendLabel}
        icon={Send}
        onPress={onSend}
      />
    </ButtonRow>
  );
}
