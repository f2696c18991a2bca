import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgedPlate } from '../ui/BadgedPlate';
import { ChildText } from '../selection/ChildText';
import { MessageScreen } from '../selection/MessageScreen';
import { PictureButton } from '../selection/PictureButton';
import { useChildMetrics } from '../selection/useChildMetrics';
import { useSafeAreaSize } from '../selection/useSafeAreaSize';
import type { Installation } from '../session/installation';
import { MIN_TARGET_SIZE } from '../ui/theme';
import { CodeField } from './CodeField';
import { EntryMessage } from './EntryMessage';
import { Keypad } from './Keypad';
import { getKeypadLayout } from './keypadLayout';
import { useCodeEntry } from './useCodeEntry';

const TITLE = 'Type your family code';

export function CodeEntryView({ installation }: { installation: Installation }): ReactElement {
  const { code, status, appendCharacter, deleteCharacter, resubmitCode } =
    useCodeEntry(installation);
  const metrics = useChildMetrics();
  const keypad = getKeypadLayout(useSafeAreaSize(), metrics);
  const isUnreachable = status === 'unreachable';
  // On an upright phone the title is as wide as the screen, so it starts below Back.
  const marginTop = metrics.isPhone && !metrics.isLandscape ? MIN_TARGET_SIZE : 0;
  return (
    <MessageScreen announcement={TITLE}>
      <View style={[styles.centered, { marginTop, gap: metrics.gap / 3 }]}>
        <ChildText variant="title">{TITLE}</ChildText>
        <EntryMessage status={status} />
      </View>
      <CodeField code={code} keySize={keypad.keySize} onDelete={deleteCharacter} />
      <View>
        <Keypad layout={keypad} isHidden={isUnreachable} onKeyPress={appendCharacter} />
        {isUnreachable && (
          <View style={[StyleSheet.absoluteFill, styles.centered, { gap: metrics.margin }]}>
            <BadgedPlate width={keypad.keySize * 2} icon={CloudOff} />
            <PictureButton
              icon={RotateCcw}
              label="Try again"
              variant="primary"
              onPress={resubmitCode}
            />
          </View>
        )}
      </View>
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
