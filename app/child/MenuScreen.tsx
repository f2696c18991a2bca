import type { Menu } from '@child-meal-menu/contracts/menu';
import { memo, type ReactElement } from 'react';
import { MenuView } from '../selection/MenuView';
import { useValue } from '../storage/hooks';
import type { ChildClient } from './childClient';
import { IS_SPEECH_ENABLED, SELECTIONS } from './childState';
import { saveSelections, submitChoice, submitEmptyChoice } from './submitChoice';

interface Props {
  client: ChildClient;
  menu: Menu;
}

/** Memoized, because saving the picks renders its parent again after each tap. */
export const MenuScreen = memo(function MenuScreen({ client, menu }: Props): ReactElement {
  const isSpeechEnabled = useValue(client.store, IS_SPEECH_ENABLED);

  /** The menu stays open with its picks, and the next tap writes them again. */
  function logFailure(error: unknown): void {
    client.services.logger.logError('Writing the selections failed', error);
  }

  return (
    <MenuView
      menu={menu}
      initialSelections={client.store.getValue(SELECTIONS)}
      isSpeechEnabled={isSpeechEnabled}
      onSelectionsChange={(selections) =>
        void saveSelections(client, menu.id, selections).catch(logFailure)
      }
      onDone={(selections) => submitChoice(client, menu.id, selections)}
      onNotNow={() => submitEmptyChoice(client, menu.id)}
    />
  );
});
