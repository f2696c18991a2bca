import { getChosenFoods, type Selections } from '@child-meal-menu/contracts/menu';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { MenuView } from '../../selection/MenuView';
import { SentView } from '../../selection/SentView';
import { ExitButton } from '../localSelection/ExitButton';
import type { ScreenProps } from '../navigation/routes';
import { useFamily } from '../settings/useFamily';

/** The child's view of a menu. Nothing that is chosen here is stored. */
export function MenuPreviewScreen({ route, navigation }: ScreenProps<'MenuPreview'>): ReactElement {
  const { menu } = route.params;
  const { isSpeechEnabled } = useFamily();
  const [answer, setAnswer] = useState<Selections | null>(null);
  const exitButton = (
    <ExitButton icon={X} label="End preview" onPress={() => navigation.goBack()} />
  );

  if (answer) {
    return (
      <SentView
        title="This was a preview"
        foods={getChosenFoods(menu, answer)}
        exitControl={exitButton}
      />
    );
  }
  return (
    <MenuView
      menu={menu}
      initialSelections={[]}
      isSpeechEnabled={isSpeechEnabled}
      exitControl={exitButton}
      onDone={setAnswer}
      onNotNow={() => setAnswer([])}
    />
  );
}
