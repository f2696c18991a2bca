import type { Menu } from '@child-meal-menu/contracts/menu';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { startLocalSelection } from '../localSelection/localSelection';
import { useParentClient } from '../ParentClientContext';
import { useFamily } from '../settings/useFamily';
import { composeMenu, getMealDate, type MealDay } from './composeMenu';
import type { MenuContent } from './menuTemplates';
import { retitleForDate, type ListedMenu } from './recentMenus';
import { markFoodUnavailable, type ReopenResult } from './reopenMenu';
import { confirmStaleSend, isAlreadySent, sendMenu, type SendResult } from './sendMenu';
import { isChildChoosing } from './sentMenus';

export const ALL_OUT_MESSAGE =
  'There’s no food left on this menu. Check what’s out for now in Kitchen.';

const RESULT_MESSAGES = {
  alreadySent: 'You already sent this menu.',
  empty: ALL_OUT_MESSAGE,
  expired: 'That meal’s day has passed. Send a new menu.',
};

type Send = () => Promise<SendResult | ReopenResult>;

export interface MenuSender {
  sendContent(content: MenuContent, mealDay: MealDay, draftId?: string): void;
  /** Send again: a saved or recent menu goes as a new meal. */
  resendMenu(menu: ListedMenu, mealDay: MealDay): void;
  sendStaleMenu(): void;
  reopenMeal(menu: Menu, unavailableFoodIds: string[]): void;
  chooseOnPhone(content: MenuContent, mealDay: MealDay, draftId?: string): void;
  /** The screen renders this once. */
  confirmationSheet: ReactElement;
}

/**
 * The one way for a screen to send a menu, so that each Send asks first while the child is choosing.
 * onSent is called once the menu is in the outbox or on the server.
 */
export function useMenuSender(onSent: () => void): MenuSender {
  const client = useParentClient();
  const { store, services } = client;
  const { childNickname } = useFamily();
  const showBanner = useBanner();
  const [pending, setPending] = useState<{ send: Send } | null>(null);

  const sendAction = useAction(async (send: Send) => {
    const result = await send();
    if (result !== 'queued') showBanner({ message: RESULT_MESSAGES[result] });
    if (result === 'queued' || result === 'alreadySent') onSent();
  }, 'The menu wasn’t sent. Please try again.');

  const localAction = useAction(
    async (content: MenuContent, mealDay: MealDay, draftId?: string) => {
      const result = await startLocalSelection(client, content, mealDay, draftId);
      if (result === 'empty') showBanner({ message: ALL_OUT_MESSAGE });
    },
  );

  function requestSend(send: Send, isReplacement = true): void {
    if (isReplacement && isChildChoosing(store, services.clock.now())) setPending({ send });
    else sendAction.run(send);
  }

  function sendContent(content: MenuContent, mealDay: MealDay, draftId?: string): void {
    const now = services.clock.now();
    const menu = composeMenu(store, content, mealDay, now);
    const isReplacement = menu !== null && !isAlreadySent(store, menu, now);
    requestSend(() => sendMenu(client, content, mealDay, draftId), isReplacement);
  }

  function resendMenu(menu: ListedMenu, mealDay: MealDay): void {
    sendContent(retitleForDate(menu, getMealDate(mealDay, services.clock.now())), mealDay);
  }

  function confirmReplacement(): void {
    setPending(null);
    if (pending) sendAction.run(pending.send);
  }

  return {
    sendContent,
    resendMenu,
    sendStaleMenu: () => requestSend(() => confirmStaleSend(client).then(() => 'queued')),
    reopenMeal: (menu, foodIds) => requestSend(() => markFoodUnavailable(client, menu, ...foodIds)),
    chooseOnPhone: localAction.run,
    confirmationSheet: (
      <ConfirmSheet
        isOpen={pending !== null}
        title="Replace the menu?"
        message={`${childNickname} is choosing right now. The tablet will change to this menu, and the choices so far are cleared.`}
        confirmLabel="Replace menu"
        cancelLabel="Keep the current menu"
        onConfirm={confirmReplacement}
        onClose={() => setPending(null)}
      />
    ),
  };
}
