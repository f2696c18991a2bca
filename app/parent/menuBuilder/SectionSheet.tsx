import { MAX_SECTION_NAME_LENGTH } from '@child-meal-menu/contracts/menu';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { findSectionNameError } from '../menus/menuDraft';
import type { TemplateSection } from '../menus/menuTemplates';

export interface SectionProps {
  section: TemplateSection;
  index: number;
  sectionCount: number;
  onChange(changes: Partial<TemplateSection>): void;
  onMove(toIndex: number): void;
  onRemove(): void;
}

interface Props extends SectionProps {
  isOpen: boolean;
  onClose(): void;
}

export function SectionSheet(props: Props): ReactElement {
  const { section, index, sectionCount, isOpen, onChange, onMove, onRemove, onClose } = props;

  function moveSection(toIndex: number): void {
    onClose();
    onMove(toIndex);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Edit section"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <TextField
        label="Section name"
        value={section.name}
        error={findSectionNameError(section.name)}
        counterLimit={MAX_SECTION_NAME_LENGTH}
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={onClose}
      />
      {sectionCount > 1 && (
        <Card isList>
          {index > 0 && (
            <ListRow
              title="Move up"
              icon={ArrowUp}
              trailing={null}
              onPress={() => moveSection(index - 1)}
            />
          )}
          {index < sectionCount - 1 && (
            <ListRow
              title="Move down"
              icon={ArrowDown}
              trailing={null}
              onPress={() => moveSection(index + 1)}
            />
          )}
          <ListRow
            title="Remove section"
            icon={Trash}
            trailing={null}
            isDestructive
            onPress={onRemove}
          />
        </Card>
      )}
    </Sheet>
  );
}
