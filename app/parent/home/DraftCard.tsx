import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { getKitchenItems } from '../menus/composeMenu';
import { findContentError, resolveDraft, NEW_DRAFT_ID, type MenuDraft } from '../menus/menuDraft';
import { MenuRow } from '../menus/MenuRow';
import type { MenuSender } from '../menus/useMenuSender';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { FoodStrip } from '../menus/FoodStrip';
import { MealCard } from './MealCard';

interface Props {
  draft: MenuDraft;
  /** One row, for when another meal has the parent's attention. */
  isCompact: boolean;
  sender: MenuSender;
}

export function DraftCard({ draft, isCompact, sender }: Props): ReactElement {
  const { store, services } = useParentClient();
  const navigation = useParentNavigation();
  const foods = getKitchenItems(useReader(store), draft.sections).map((item) => item.food);
  const { content, mealDay } = resolveDraft(draft, services.clock.now());
  const openBuilder = (): void => navigation.navigate('MenuBuilder', {});

  if (isCompact) {
    return (
      <MenuRow content={content} category="Draft" onPress={openBuilder}>
        <IconButton icon={Pencil} label="Edit draft" variant="secondary" onPress={openBuilder} />
      </MenuRow>
    );
  }
  return (
    <MealCard title={content.title} detail={`For ${mealDay}`} step="Draft">
      <FoodStrip foods={foods} />
      <ButtonRow>
        <Button
          label="Edit draft"
          icon={Pencil}
          variant="secondary"
          isCompact
          onPress={openBuilder}
        />
        {findContentError(content) === null && (
          <Button
            label="Send"
            icon={Send}
            isCompact
            onPress={() => sender.sendContent(content, mealDay, NEW_DRAFT_ID)}
          />
        )}
      </ButtonRow>
    </MealCard>
  );
}
