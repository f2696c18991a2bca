import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ChildText } from '../selection/ChildText';
import { MessageScreen } from '../selection/MessageScreen';
import { useChildMetrics } from '../selection/useChildMetrics';
import { useSafeAreaSize } from '../selection/useSafeAreaSize';

interface Props {
  title: string;
  message: string;
  renderPicture(width: number): ReactElement;
  corner?: ReactNode;
}

/** One picture above two lines. It shows no food, which a child could take for a promise. */
export function PictureMessage({ title, message, renderPicture, corner }: Props): ReactElement {
  const { gap } = useChildMetrics();
  const area = useSafeAreaSize();
  return (
    <MessageScreen announcement={title} corner={corner}>
      {renderPicture(Math.min(area.width * 0.64, area.height * 0.58))}
      <View style={{ gap: gap / 2, marginTop: gap / 2 }}>
        <ChildText variant="title">{title}</ChildText>
        <ChildText variant="body">{message}</ChildText>
      </View>
    </MessageScreen>
  );
}
