import { getChosenFoods } from '@child-meal-menu/contracts/menu';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildText } from '../selection/ChildText';
import { ChoiceSummary } from '../selection/ChoiceSummary';
import { MessageScreen } from '../selection/MessageScreen';
import { useChildMetrics } from '../selection/useChildMetrics';
import { DividedPlate } from '../ui/DividedPlate';
import type { ChoiceStatus } from './childView';
import { DeliveryIcon } from './DeliveryIcon';
import { PictureMessage } from './PictureMessage';

export function WaitingScreen({ lastChoice }: { lastChoice: ChoiceStatus | null }): ReactElement {
  const { gap, iconSize } = useChildMetrics();
  const foods = lastChoice ? getChosenFoods(lastChoice.menu, lastChoice.choice.selections) : [];
  const corner = lastChoice && !lastChoice.isDelivered && <DeliveryIcon />;

  if (foods.length === 0) {
    return (
      <PictureMessage
        renderPicture={(width) => <DividedPlate width={width} />}
        title="No menu yet"
        message="Your menu will show here."
        corner={corner}
      />
    );
  }
  return (
    <MessageScreen announcement="You chose" corner={corner}>
      <ChildText variant="title">You chose</ChildText>
      <ChoiceSummary foods={foods} />
      <View style={[styles.status, { gap, height: 2 * iconSize }]}>
        <DividedPlate width={1.6 * iconSize} />
        <ChildText variant="body">No menu yet</ChildText>
      </View>
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center' },
});
