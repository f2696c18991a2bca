import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { FoodPicture } from '../../ui/FoodPicture';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import type { FoodCounts } from './counts';
import { formatMenuCounts } from './insightsText';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  foods: FoodCounts[];
  onClose(): void;
}

export function FoodCountsSheet({ message, foods, ...sheetProps }: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      <Card isList>
        {foods.map((counts) => (
          <ListRow
            key={counts.food.id}
            leading={
              <FoodPicture food={counts.food} size={48} isMuted={counts.chosenCount === 0} />
            }
            title={counts.food.name}
            subtitle={`Chosen on ${formatMenuCounts(counts)}`}
          />
        ))}
      </Card>
    </Sheet>
  );
}
