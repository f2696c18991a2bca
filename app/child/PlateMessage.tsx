import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BadgedPlate } from '../selection/BadgedPlate';
import { ChildText } from '../selection/ChildText';
import { MessageScreen } from '../selection/MessageScreen';
import { useChildMetrics } from '../selection/useChildMetrics';
import { useSafeAreaSize } from '../selection/useSafeAreaSize';
import type { IconComponent } from '../ui/Icon';

interface Props {
  title: string;
  message: string;
  icon?: IconComponent;
  corner?: ReactNode;
}

/** The empty plate above two lines. It shows no food, which a child could take for a promise. */
export function PlateMessage({ title, message, icon, corner }: Props): ReactElement {
  const { gap } = useChildMetrics();
  const area = useSafeAreaSize();
  return (
    <MessageScreen announcement={title} corner={corner}>
      <BadgedPlate width={Math.min(area.width * 0.64, area.height * 0.58)} icon={icon} />
      <View style={{ gap: gap / 2, marginTop: gap / 2 }}>
        <ChildText variant="title">{title}</ChildText>
        <ChildText variant="body">{message}</ChildText>
      </View>
    </MessageScreen>
  );
}
