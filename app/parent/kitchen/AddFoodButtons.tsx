import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useContentWidth } from '../../ui/useContentWidth';
import { useParentNavigation } from '../navigation/routes';

/** Below this content width, the buttons fit on one line only without their icons. */
const MIN_WIDTH_WITH_ICONS = 335;

interface Props {
  isPrimary: boolean;
  /** Carried over to the library's search or the new food's name. */
  searchText?: string;
}

export function AddFoodButtons({ isPrimary, searchText = '' }: Props): ReactElement {
  const navigation = useParentNavigation();
  const hasIcons = useContentWidth() >= MIN_WIDTH_WITH_ICONS;
  return (
    <ButtonRow>
      <Button
        label="Add from library"
        icon={hasIcons ? Plus : undefined}
        variant={isPrimary ? 'primary' : 'secondary'}
        isCompact
        onPress={() => navigation.navigate('Library', { searchText })}
      />
      <Button
        label="Custom food"
        icon={hasIcons ? Camera : undefined}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('FoodForm', { name: searchText })}
      />
    </ButtonRow>
  );
}
