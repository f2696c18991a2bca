import { MAX_SECTION_COUNT } from '@child-meal-menu/contracts/menu';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useBanner } from '../../ui/useBanner';
import { addSection, changeSection, insertSection, moveItem } from '../menus/editSections';
import type { TemplateSection } from '../menus/menuTemplates';
import { SectionCard } from './SectionCard';
import type { UpdateDraft } from './useDraftEditor';

interface Props {
  sections: TemplateSection[];
  updateDraft: UpdateDraft;
  onAddFoods(sectionId: string): void;
}

export function SectionList({ sections, updateDraft, onAddFoods }: Props): ReactElement {
  const showBanner = useBanner();

  function updateSections(update: (latestSections: TemplateSection[]) => TemplateSection[]): void {
    updateDraft((draft) => ({ sections: update(draft.sections) }));
  }

  function removeSection(section: TemplateSection, index: number): void {
    updateSections((latest) => latest.filter(({ id }) => id !== section.id));
    showBanner({
      message: 'Section removed',
      onUndo: () => updateSections((latest) => insertSection(latest, section, index)),
    });
  }

  return (
    <>
      {sections.map((section, index) => (
        <SectionCard
          key={section.id}
          section={section}
          index={index}
          sectionCount={sections.length}
          onChange={(changes) =>
            updateSections((latest) => changeSection(latest, section.id, changes))
          }
          onAddFoods={() => onAddFoods(section.id)}
          onMove={(toIndex) => updateSections((latest) => moveItem(latest, index, toIndex))}
          onRemove={() => removeSection(section, index)}
        />
      ))}
      {sections.length < MAX_SECTION_COUNT ? (
        <Button
          label="Add a section"
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => updateSections(addSection)}
        />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {`A menu holds up to ${MAX_SECTION_COUNT} sections.`}
        </Text>
      )}
    </>
  );
}
