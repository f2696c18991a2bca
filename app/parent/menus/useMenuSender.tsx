import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { startLocalSelection } from '../localSelection/localSelection';
import { useParentClient } from '../ParentClientContext';
import { useFamily } from '../settings/useFamily';
import { composeMenu, type MealDay } from './composeMenu';
import type { MenuContent } from './menuTemplates';
import { isAlreadySent, sendMenu } from './sendMenu';
import { isChildChoosing } from './sentMenus';

export const ALL_OUT_MESSAGE = 'Everything on this menu is out for now. You can change that in Kitchen.';
export const SEND_FAILURE_MESSAGE = 'The menu wasn’t sent. Please try again.';

export interface MenuSender {
  sendContent(content: MenuContent, mealDay: MealDay, draftId?: string): void;
  chooseOnPhone(content: MenuContent, mealDay: MealDay, draftId?: string): void;
  /** Calls send at once, or after the parent's confirmation while the child is choosing. */
  guardSend(send: () => void): void;
  /** The screen renders this once. */
  confirmationSheet: ReactElement;
}

/** The one way for a screen to send a menu. onSent is called once the Send is on disk. */
export function useMenuSender(onSent: () => void): MenuSender {
  const client = useParentClient();
  const { store, services } = client;
  const { childNickname } = useFamily();
  const showBanner = useBanner();
  const [pending, setPending] = useState<{ send: () => void } | null>(null);

  const sendAction = useAction(async (content: MenuContent, mealDay: MealDay, draftId?: string) => {
    const result = await sendMenu(client, content, mealDay, draftId);
    if (result === 'empty') {
      showBanner({ message: ALL_OUT_MESSAGE });
      return;
    }
    if (result === 'alreadySent') showBanner({ message: 'You already sent this menu.' });
    onSent();
  }, SEND_FAILURE_MESSAGE);

  const localAction = useAction(async (content: MenuContent, mealDay: MealDay, draftId?: string) => {
    const result = await startLocalSelection(client, content, mealDay, draftId);
    if (result === 'empty') showBanner({ message: ALL_OUT_MESSAGE });
  });

  function guardSend(send: () => void): void {
    if (isChildChoosing(store, services.clock.now())) setPending({ send });
    else send();
  }

  function sendContent(content: MenuContent, mealDay: MealDay, draftId?: string): void {
    const now = services.clock.now();
    const menu = composeMenu(store, content, mealDay, now);
    const send = (): void => sendAction.run(content, mealDay, draftId);
    const isReplacement = menu !== null && !isAlreadySent(store, menu, now);
    if (isReplacement) guardSend(send);
    else send();
  }

  const confirmationSheet = (
    <ConfirmSheet
      isOpen={pending !== null}
      title="Replace the menu?"
      message={describeReplacement(childNickname)}
      confirmLabel="Replace menu"
      cancelLabel="Keep the current menu"
      onConfirm={() => {
        setPending(null);
        pending?.send();
      }}
      onClose={() => setPending(null)}
    />
  );

  return { sendContent, chooseOnPhone: localAction.run, guardSend, confirmationSheet };
}

export function describeReplacement(childNickname: string): string {
  return `${childNickname} is choosing right now. This replaces the menu on the tablet and clears the picks made so far.`;
}
