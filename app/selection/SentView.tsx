import type { Food } from '@child-meal-menu/contracts/food';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement, ReactNode } from 'react';
import { CheckMark } from '../ui/CheckMark';
import { BadgedPlate } from '../ui/BadgedPlate';
import { ChildText } from './ChildText';
import { ChoiceSummary } from './ChoiceSummary';
import { MessageScreen } from './MessageScreen';
import { useChildMetrics } from './useChildMetrics';
import { useSafeAreaSize } from './useSafeAreaSize';

interface Props {
  title: string;
  /** Empty after Not now. */
  foods: Food[];
  /** The tablet's cloud icon. */
  corner?: ReactNode;
  /** The parent's way out when the menu ran on the phone. */
  exitControl?: ReactNode;
}

/** What the child sees after Done or Not now. It fills the window. */
export function SentView({ title, foods, corner, exitControl }: Props): ReactElement {
  const { iconSize } = useChildMetrics();
  const area = useSafeAreaSize();
  return (
    <MessageScreen announcement={title} corner={corner} exitControl={exitControl}>
      <CheckMark isChecked size={2 * iconSize} />
      <ChildText variant="title">{title}</ChildText>
      {foods.length > 0 ? (
        <ChoiceSummary foods={foods} hasExitControl={Boolean(exitControl)} />
      ) : (
        <BadgedPlate width={Math.min(area.width, area.height) / 2} icon={Hand} />
      )}
    </MessageScreen>
  );
}
