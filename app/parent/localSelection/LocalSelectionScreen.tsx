import { getChosenFoods } from '@child-meal-menu/contracts/menu';
import type { ReactElement } from 'react';
import { MenuView } from '../../selection/MenuView';
import { SentView } from '../../selection/SentView';
import { useHardwareBack } from '../../ui/useHardwareBack';
import { useParentClient } from '../ParentClientContext';
import { useFamily } from '../settings/useFamily';
import { HoldToExitButton } from './HoldToExitButton';
import { saveLocalSelections, submitLocalChoice } from './localSelection';
import type { LocalSelection } from './localSelectionState';

function ignoreBack(): void {}

/** The child's menu on the parent's phone. It is rendered instead of the navigator and the banners. */
export function LocalSelectionScreen({ state }: { state: LocalSelection }): ReactElement {
  const client = useParentClient();
  const { isSpeechEnabled } = useFamily();
  useHardwareBack(ignoreBack);

  /** The menu stays open with its picks, and the next tap writes them again. */
  function logFailure(error: unknown): void {
    client.services.logger.logError('Writing the local selection failed', error);
  }

  if (state.isSubmitted) {
    return (
      <SentView
        title="Show your grown-up"
        foods={getChosenFoods(state.menu, state.selections)}
        exitControl={<HoldToExitButton />}
      />
    );
  }
  return (
    <MenuView
      key={state.menu.id}
      menu={state.menu}
      initialSelections={state.selections}
      isSpeechEnabled={isSpeechEnabled}
      exitControl={<HoldToExitButton />}
      onSelectionsChange={(selections) =>
        void saveLocalSelections(client, selections).catch(logFailure)
      }
      onDone={(selections) => submitLocalChoice(client, selections)}
      onNotNow={() => submitLocalChoice(client, [])}
    />
  );
}
