import { getOfferedFoods, type Menu } from '@child-meal-menu/contracts/menu';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../ui/theme';
import { BadgedPlate } from '../ui/BadgedPlate';
import { ChildText } from './ChildText';
import { ChildTouchable } from './ChildTouchable';
import { FittedText } from './FittedText';
import { MessageScreen } from './MessageScreen';
import { LINE_HEIGHT_RATIO } from './textFit';
import { useChildMetrics } from './useChildMetrics';
import { useSafeAreaSize } from './useSafeAreaSize';

const TITLE = 'Keep choosing, or not now?';
const MAX_OPTION_WIDTH = 420;

interface Props {
  menu: Menu;
  onConfirm(): void;
  onCancel(): void;
}

/** Two pictures of equal weight: a plate with the menu's foods, and an empty one. */
export function NotNowConfirmation({ menu, onConfirm, onCancel }: Props): ReactElement {
  const { margin } = useChildMetrics();
  const area = useSafeAreaSize();
  const width = Math.min(MAX_OPTION_WIDTH, (area.width - 3 * margin) / 2, area.height / 2);
  const plateWidth = width * 0.74;
  return (
    <MessageScreen announcement={TITLE}>
      <ChildText variant="title">{TITLE}</ChildText>
      <View style={[styles.options, { gap: margin }]}>
        <Option label="Keep choosing" width={width} onPress={onCancel}>
          <BadgedPlate width={plateWidth} foods={getOfferedFoods(menu)} icon={ArrowLeft} />
        </Option>
        <Option label="Not now" width={width} onPress={onConfirm}>
          <BadgedPlate width={plateWidth} icon={Hand} />
        </Option>
      </View>
    </MessageScreen>
  );
}

interface OptionProps {
  label: string;
  width: number;
  onPress(): void;
  children: ReactNode;
}

function Option({ label, width, onPress, children }: OptionProps): ReactElement {
  const { colors, shadow } = useTheme();
  const { radius, fontSizes } = useChildMetrics();
  const fontSize = Math.min(fontSizes.heading, Math.floor(width / 8.5));
  const surface = { borderRadius: radius, backgroundColor: colors.surface, boxShadow: shadow };
  return (
    <ChildTouchable
      onPress={onPress}
      style={[styles.option, surface, { width, gap: width / 10, paddingVertical: width / 9 }]}
    >
      {children}
      <FittedText
        text={label}
        width={width}
        height={fontSize * LINE_HEIGHT_RATIO}
        maxFontSize={fontSize}
      />
    </ChildTouchable>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row' },
  option: { alignItems: 'center' },
});
