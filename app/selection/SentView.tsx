import type { Food } from '@child-meal-menu/contracts/food';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement, ReactNode } from 'react';
import { CheckMark } from '../ui/CheckMark';
import { BadgedPlate } from './BadgedPlate';
import { ChildText } from './ChildText';
import { ChoiceSummary } from './ChoiceSummary';
import { MessageScreen } from './MessageScreen';
import { useChildMetrics } from './useChildMetrics';
import { useSafeAreaSize } from './useSafeAreaSize';

interface Props {
  title: string;
  /** Empty after Not now. */
  foods: Food[];
  /** Shown in the top right corner: the tablet's cloud icon, or the phone's exit control. */
  corner?: ReactNode;
}

/** What the child sees after Done or Not now. It fills the window. */
export function SentView({ title, foods, corner }: Props): ReactElement {
  const { margin, iconSize, fontSizes } = useChildMetrics();
  const area = useSafeAreaSize();
  const checkSize = 2 * iconSize;
  const maxSize = {
    width: area.width - 2 * margin,
    height: area.height - checkSize - 1.25 * fontSizes.title - 5 * margin,
  };
  return (
    <MessageScreen announcement={title} corner={corner}>
      <CheckMark isChecked size={checkSize} />
      <ChildText variant="title">{title}</ChildText>
      {foods.length > 0 ? (
        <ChoiceSummary foods={foods} maxSize={maxSize} />
      ) : (
        <BadgedPlate width={Math.min(area.width, area.height) / 2} icon={Hand} />
      )}
    </MessageScreen>
  );
}
