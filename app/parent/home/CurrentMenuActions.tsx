import type { Menu } from '@child-meal-menu/contracts/menu';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { startLocalAttempt } from '../localSelection/localSelection';
import { cancelMenu } from '../menus/cancelMenu';
import type { MenuSender } from '../menus/useMenuSender';
import { useParentClient } from '../ParentClientContext';
import { useFamily } from '../settings/useFamily';
import type { HomeStatus } from './homeView';

interface Props {
  menu: Menu;
  status: HomeStatus;
  sender: MenuSender;
}

export function CurrentMenuActions({ menu, status, sender }: Props): ReactElement {
  const client = useParentClient();
  const showBanner = useBanner();
  const { childNickname } = useFamily();
  const [isConfirming, setIsConfirming] = useState(false);
  const localAction = useAction(() => startLocalAttempt(client, menu));
  const cancelAction = useAction(async () => {
    await cancelMenu(client, menu.id);
    setIsConfirming(false);
    showBanner({ message: 'Menu taken back' });
  });

  if (status === 'stale') {
    return (
      <ButtonRow>
        <Button label="Don’t send" variant="secondary" isCompact onPress={cancelAction.run} />
        <Button label="Send now" icon={Send} isCompact onPress={sender.sendStaleMenu} />
      </ButtonRow>
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          label="Take back"
          variant="secondary"
          isCompact
          onPress={status === 'opened' ? () => setIsConfirming(true) : cancelAction.run}
        />
        <Button
          label="Choose on this phone"
          icon={Smartphone}
          variant={status === 'noTablet' || status === 'offline' ? 'primary' : 'secondary'}
          isCompact
          onPress={localAction.run}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        title="Take the menu back?"
        message={`${childNickname} is choosing right now. The tablet will show that the menu was put away.`}
        confirmLabel="Take it back"
        cancelLabel="Keep the menu"
        onConfirm={cancelAction.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
