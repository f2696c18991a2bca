import type { ReactElement } from 'react';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress(): void;
}

interface Props {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  /** Also called before the onPress of the chosen action. */
  onClose(): void;
}

export function ActionSheet({ actions, ...sheetProps }: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Card isList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
