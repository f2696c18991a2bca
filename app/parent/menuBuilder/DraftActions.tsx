import Eraser from 'lucide-react-native/icons/eraser';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useBanner } from '../../ui/useBanner';
import { createDraft } from '../menus/menuDraft';
import type { DraftEditor } from './useDraftEditor';

interface Props {
  editor: DraftEditor;
  canClear: boolean;
  onChooseOnPhone(): void;
}

export function DraftActions({ editor, canClear, onChooseOnPhone }: Props): ReactElement {
  const { draft, updateDraft } = editor;
  const showBanner = useBanner();

  function clearDraft(): void {
    updateDraft(() => createDraft());
    showBanner({ message: 'Menu cleared', onUndo: () => updateDraft(() => draft) });
  }

  return (
    <ButtonRow>
      <Button
        label="Choose on this phone"
        icon={Smartphone}
        variant="text"
        isCompact
        onPress={onChooseOnPhone}
      />
      {canClear && (
        <Button label="Start over" icon={Eraser} variant="text" isCompact onPress={clearDraft} />
      )}
    </ButtonRow>
  );
}
