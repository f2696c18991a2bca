import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Text } from '../../ui/Text';
import { formatCount } from '../formatCount';
import { useParentClient } from '../ParentClientContext';
import { getKitchenItems } from './composeMenu';
import type { MenuContent } from './menuTemplates';
import { getOutOfStockNames } from './omittedFoods';
import { SLOT_LABELS } from './slotLabels';

export interface MenuSummaryProps {
  content: MenuContent;
  /** Starts the second line. The default is the meal slot. */
  category?: string;
}

export function MenuSummary({
  content,
  category = SLOT_LABELS[content.slot],
}: MenuSummaryProps): ReactElement {
  const reader = useReader(useParentClient().store);
  const countText = formatCount(getKitchenItems(reader, content.sections).length, 'food');
  const outOfStockNames = getOutOfStockNames(reader, content);
  return (
    <>
      <Text variant="rowTitle">{content.title}</Text>
      <Text variant="caption" color="textSecondary">
        {category === content.title ? countText : `${category} · ${countText}`}
      </Text>
      {outOfStockNames.length > 0 && (
        <Text variant="caption" color="onNotice">
          {`Out for now: ${outOfStockNames.join(', ')}`}
        </Text>
      )}
    </>
  );
}
