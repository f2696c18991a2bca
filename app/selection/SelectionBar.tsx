import { getSelectedFoodIds, type Menu, type Selections } from '@child-meal-menu/contracts/menu';
import { useDeferredValue, type ReactElement } from 'react';
import { useObservable } from '../storage/hooks';
import type { Observable } from '../storage/observable';
import { countSlots } from './pickLimit';
import { SectionWell } from './SectionWell';
import { getWellLayout } from './selectionBarLayout';
import { Tray } from './Tray';
import { useChildMetrics } from './useChildMetrics';

/** A well's preferred width, in well heights: a base plus a share for each slot. */
const WELL_BASE_RATIO = 0.55;
const WELL_SLOT_RATIO = 0.66;

interface Props {
  menu: Menu;
  selections: Observable<Selections>;
  sectionIndex: number;
  maxWidth: number;
  height: number;
}

/** The plate at the top of the menu, with every section's picks and empty slots. */
export function SelectionBar({
  menu,
  selections,
  sectionIndex,
  maxWidth,
  height,
}: Props): ReactElement {
  const { gap, radius } = useChildMetrics();
  // Deferred, so that the tapped tile's frame does not wait for a well to mount its picture.
  const deferredSelections = useDeferredValue(useObservable(selections));
  const rimWidth = Math.max(4, gap * 0.4);
  const wellHeight = height - 2 * rimWidth;
  const slotCounts = menu.sections.map((section) => countSlots(section, menu.unavailableFoodIds));
  const preferredWidths = slotCounts.map(
    (slotCount) => wellHeight * (WELL_BASE_RATIO + WELL_SLOT_RATIO * Math.max(1, slotCount)),
  );
  const availableWidth = maxWidth - rimWidth * (menu.sections.length + 1);
  const { wellWidths, scale } = getWellLayout(preferredWidths, sectionIndex, availableWidth);
  return (
    <Tray
      style={{
        flexDirection: 'row',
        alignSelf: 'center',
        gap: rimWidth,
        padding: rimWidth,
        borderRadius: radius,
      }}
    >
      {menu.sections.map((section, index) => (
        <SectionWell
          key={section.id}
          section={section}
          selectedFoodIds={getSelectedFoodIds(deferredSelections, section.id)}
          slotCount={slotCounts[index] ?? 0}
          isCurrent={index === sectionIndex}
          width={wellWidths[index] ?? 0}
          height={wellHeight}
          maxSlotSize={wellHeight * WELL_SLOT_RATIO * scale}
          radius={radius - rimWidth}
        />
      ))}
    </Tray>
  );
}
