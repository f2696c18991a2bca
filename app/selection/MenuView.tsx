import type { Selections } from '@child-meal-menu/contracts/menu';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Hand from 'lucide-react-native/icons/hand';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useTimedFlag } from '../time/useTimedFlag';
import { ChildScreen } from './ChildScreen';
import { DoneButton } from './DoneButton';
import { FailureMessage } from './FailureMessage';
import { getFirstSectionIndex } from './firstSection';
import { getMenuLayout, type Frame } from './menuLayout';
import { NotNowConfirmation } from './NotNowConfirmation';
import { countSlots } from './pickLimit';
import { PictureButton } from './PictureButton';
import { REPEAT_TAP_WINDOW_MS } from './repeatTap';
import { SectionPager } from './SectionPager';
import { SectionTitle } from './SectionTitle';
import { SelectionBar } from './SelectionBar';
import { useChildMetrics } from './useChildMetrics';
import { useSafeAreaSize } from './useSafeAreaSize';
import { useSelections, type SelectionOptions } from './useSelections';

/** Long enough for the child to fetch a grown-up. */
const FAILURE_DURATION_MS = 60_000;

/** If onDone or onNotNow rejects, the menu stays open with its picks and shows a FailureMessage. */
interface Props extends SelectionOptions {
  onDone(selections: Selections): Promise<void> | void;
  /** Called after the child has confirmed Not now. */
  onNotNow(): Promise<void> | void;
  /** The parent's way out when the menu runs on the phone. It gets at least 144 × 62 dp. */
  exitControl?: ReactNode;
}

/** The child's menu. It fills the window; give it the menu's id as its key. */
export function MenuView({
  onDone,
  onNotNow,
  exitControl,
  ...selectionOptions
}: Props): ReactElement {
  const { menu } = selectionOptions;
  const { logger } = useServices();
  const [selections, toggleSelection] = useSelections(selectionOptions);
  const [sectionIndex, setSectionIndex] = useState(() => getFirstSectionIndex(menu));
  const [isConfirming, setIsConfirming] = useState(false);
  const [isInputBlocked, setIsInputBlocked] = useTimedFlag(REPEAT_TAP_WINDOW_MS);
  const [hasFailed, setHasFailed] = useTimedFlag(FAILURE_DURATION_MS);

  const hasPageButtons = menu.sections.length > 1;
  const layout = getMenuLayout({
    area: useSafeAreaSize(),
    metrics: useChildMetrics(),
    hasPageButtons,
    hasExitControl: Boolean(exitControl),
  });
  const section = menu.sections[sectionIndex];
  const isLastSection = sectionIndex === menu.sections.length - 1;

  /** The second tap of a double tap on the confirmation must not select the food under it. */
  function resumeChoosing(): void {
    setIsConfirming(false);
    setIsInputBlocked(true);
  }

  async function submitAnswer(storeAnswer: () => Promise<void> | void): Promise<void> {
    setHasFailed(false);
    try {
      await storeAnswer();
    } catch (error) {
      logger.logError(`Storing the answer to menu ${menu.id} failed`, error);
      setHasFailed(true);
      resumeChoosing();
    }
  }

  if (isConfirming) {
    return (
      <NotNowConfirmation
        menu={menu}
        onConfirm={() => void submitAnswer(onNotNow)}
        onCancel={resumeChoosing}
      />
    );
  }
  return (
    <ChildScreen>
      <Region frame={layout.notNow}>
        <PictureButton icon={Hand} label="Not now" onPress={() => setIsConfirming(true)} />
      </Region>
      <Region frame={layout.exit}>
        <View style={styles.centered}>{exitControl}</View>
      </Region>
      <Region frame={layout.bar}>
        <SelectionBar
          menu={menu}
          selections={selections}
          sectionIndex={sectionIndex}
          maxWidth={layout.bar.width}
          height={layout.bar.height}
        />
      </Region>
      <Region frame={layout.title}>
        {hasFailed && <FailureMessage size={layout.title} />}
        {!hasFailed && section && (
          <SectionTitle
            name={section.name}
            slotCount={countSlots(section, menu.unavailableFoodIds)}
            size={layout.title}
          />
        )}
      </Region>
      <Region frame={layout.pager}>
        <SectionPager
          menu={menu}
          selections={selections}
          sectionIndex={sectionIndex}
          size={layout.pager}
          onSectionChange={setSectionIndex}
          onToggle={toggleSelection}
        />
      </Region>
      {hasPageButtons && (
        <>
          <Region frame={layout.back}>
            <PictureButton
              icon={ArrowLeft}
              label="Back"
              isDisabled={sectionIndex === 0}
              onPress={() => setSectionIndex(sectionIndex - 1)}
            />
          </Region>
          <Region frame={layout.next}>
            <PictureButton
              icon={ArrowRight}
              label="Next"
              variant="primary"
              isDisabled={isLastSection}
              onPress={() => setSectionIndex(sectionIndex + 1)}
            />
          </Region>
        </>
      )}
      <Region frame={layout.done}>
        <DoneButton
          selections={selections}
          isLastSection={isLastSection}
          onPress={() => void submitAnswer(() => onDone(selections.getState()))}
        />
      </Region>
      {isInputBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </ChildScreen>
  );
}

function Region({ frame, children }: { frame: Frame; children: ReactNode }): ReactElement {
  return <View style={[styles.region, frame]}>{children}</View>;
}

const styles = StyleSheet.create({
  region: { position: 'absolute', justifyContent: 'center' },
  centered: { alignItems: 'center' },
});
