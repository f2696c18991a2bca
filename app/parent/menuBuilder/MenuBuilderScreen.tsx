import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { REPEAT_TAP_WINDOW_MS } from '../../selection/repeatTap';
import { useTimedFlag } from '../../time/useTimedFlag';
import { FoodPicker } from '../kitchen/FoodPicker';
import { changeSection } from '../menus/editSections';
import { NEW_DRAFT_ID } from '../menus/menuDraft';
import type { ScreenProps } from '../navigation/routes';
import { MenuForm } from './MenuForm';
import { useDraftEditor } from './useDraftEditor';

export function MenuBuilderScreen({ route }: ScreenProps<'MenuBuilder'>): ReactElement {
  const draftId = route.params.templateId ?? NEW_DRAFT_ID;
  return <MenuBuilder key={draftId} draftId={draftId} />;
}

/** The form stays mounted behind the food picker, so that it keeps its scroll position. */
function MenuBuilder({ draftId }: { draftId: string }): ReactElement {
  const editor = useDraftEditor(draftId);
  const [pickerSectionId, setPickerSectionId] = useState<string | null>(null);
  const [isInputBlocked, setIsInputBlocked] = useTimedFlag(REPEAT_TAP_WINDOW_MS);
  const pickerSection = editor.draft.sections.find(({ id }) => id === pickerSectionId);

  function openPicker(sectionId: string): void {
    Keyboard.dismiss();
    setPickerSectionId(sectionId);
  }

  /** Send appears where the picker's Done was, so a double tap must not reach it. */
  function closePicker(): void {
    setPickerSectionId(null);
    setIsInputBlocked(true);
  }

  return (
    <>
      <View style={pickerSection ? styles.hidden : styles.visible}>
        <MenuForm
          draftId={draftId}
          editor={editor}
          isActive={!pickerSection}
          onAddFoods={openPicker}
        />
      </View>
      {pickerSection && (
        <FoodPicker
          sectionName={pickerSection.name}
          foodIds={pickerSection.foodIds}
          onChange={(foodIds) =>
            editor.updateDraft(({ sections }) => ({
              sections: changeSection(sections, pickerSection.id, { foodIds }),
            }))
          }
          onClose={closePicker}
        />
      )}
      {isInputBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
