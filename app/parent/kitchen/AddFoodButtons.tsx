import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useParentNavigation } from '../navigation/routes';

interface Props {
  isPrimary: boolean;
  /** Carried over to the library's search or the new food's name. */
  searchText?: string;
}

export function AddFoodButtons({ isPrimary, searchText = '' }: Props): ReactElement {
  const navigation = useParentNavigation();
  return (
    <ButtonRow>
      <Button
        label="Add from library"
        icon={Plus}
        variant={isPrimary ? 'primary' : 'secondary'}
        isCompact
        onPress={() => navigation.navigate('Library', { searchText })}
      />
      <Button
        label="Custom food"
        icon={Camera}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('FoodForm', { name: searchText })}
      />
    </ButtonRow>
  );
}
