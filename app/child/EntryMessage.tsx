import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildText } from '../selection/ChildText';
import { useChildMetrics } from '../selection/useChildMetrics';
import { Icon, type IconComponent } from '../ui/Icon';
import { useTheme } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { EntryStatus } from './useCodeEntry';

const CHECKING_MESSAGE = { text: 'Checking the code…' };
const INVALID_MESSAGE = { text: 'Ask your grown-up for a new code', icon: Smartphone };

/** A message with an icon is shown as a notice. */
const MESSAGES: Record<EntryStatus, { text: string; icon?: IconComponent }> = {
  typing: { text: 'It is on your grown-up’s phone.' },
  checking: CHECKING_MESSAGE,
  paired: CHECKING_MESSAGE,
  codeInvalid: INVALID_MESSAGE,
  locked: INVALID_MESSAGE,
  unreachable: { text: 'Ask your grown-up to check Wi-Fi', icon: CloudOff },
};

export function EntryMessage({ status }: { status: EntryStatus }): ReactElement {
  const { colors } = useTheme();
  const { gap, radius, fontSizes } = useChildMetrics();
  const { text, icon } = MESSAGES[status];
  useAnnouncement(status === 'typing' ? null : text);
  return (
    <View
      style={[
        styles.message,
        { gap: gap / 2, paddingHorizontal: gap, paddingVertical: gap / 2, borderRadius: radius },
        icon && { backgroundColor: colors.noticeContainer },
      ]}
    >
      {icon && <Icon icon={icon} size={fontSizes.body} color="onNotice" />}
      <ChildText variant="body" color={icon && 'onNotice'}>
        {text}
      </ChildText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
