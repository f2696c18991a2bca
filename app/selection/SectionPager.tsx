import type { Menu, Selections } from '@child-meal-menu/contracts/menu';
import { useState, type ReactElement } from 'react';
import { useServices } from '../services/ServicesContext';
import type { Observable } from '../storage/observable';
import type { Size } from '../ui/useLayoutSize';
import { useReduceMotion } from '../ui/useReduceMotion';
import { SectionPage } from './SectionPage';
import type { ToggleSelection } from './useSelections';

interface Props {
  menu: Menu;
  selections: Observable<Selections>;
  sectionIndex: number;
  size: Size;
  onSectionChange(sectionIndex: number): void;
  onToggle: ToggleSelection;
}

export function SectionPager({
  menu,
  selections,
  sectionIndex,
  size,
  onSectionChange,
  onToggle,
}: Props): ReactElement {
  const { Pager } = useServices();
  const isMotionReduced = useReduceMotion();
  // A finger that holds a tile drifts, and the pager would take that for a swipe.
  const [isTileHeld, setIsTileHeld] = useState(false);
  return (
    <Pager
      pageIndex={sectionIndex}
      onPageChange={onSectionChange}
      isAnimated={!isMotionReduced}
      isSwipeEnabled={menu.sections.length > 1 && !isTileHeld}
    >
      {menu.sections.map((section) => (
        <SectionPage
          key={section.id}
          section={section}
          width={size.width}
          height={size.height}
          selections={selections}
          unavailableFoodIds={menu.unavailableFoodIds}
          isMotionReduced={isMotionReduced}
          onToggle={onToggle}
          onHoldChange={setIsTileHeld}
        />
      ))}
    </Pager>
  );
}
