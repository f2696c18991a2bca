import type { Selections } from '@child-meal-menu/contracts/menu';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { Observable } from '../storage/observable';
import { PictureButton } from './PictureButton';
import { useHasSelection } from './useSelections';

interface Props {
  selections: Observable<Selections>;
  isLastSection: boolean;
  onPress(): void;
}

export function DoneButton({ selections, isLastSection, onPress }: Props): ReactElement {
  const hasSelection = useHasSelection(selections);
  return (
    <PictureButton
      icon={Check}
      label="Done"
      variant={isLastSection ? 'primary' : 'secondary'}
      isDisabled={!hasSelection}
      onPress={onPress}
    />
  );
}
