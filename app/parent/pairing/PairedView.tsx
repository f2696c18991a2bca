import type { Device } from '@child-meal-menu/contracts/device';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../time/durations';
import { useNow } from '../../time/useNow';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { describeDeviceStatus } from './deviceStatus';
import { ScreenPinningRow } from './ScreenPinningRow';
import { TabletIllustration } from './TabletIllustration';

interface Props {
  tablet: Device;
  nickname: string;
  onReplace(): void;
  onUnpair(): void;
}

export function PairedView({ tablet, nickname, onReplace, onUnpair }: Props): ReactElement {
  const now = useNow(MINUTE_MS);
  const title = `${nickname}’s tablet is paired`;
  useAnnouncement(title);
  return (
    <>
      <View style={styles.summary}>
        <TabletIllustration isPaired />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
      </View>
      <Card style={styles.tabletCard}>
        <ListRow icon={Tablet} title={tablet.name} subtitle={describeDeviceStatus(tablet, now)} />
        <ButtonRow>
          <Button
            label="Pair a different tablet"
            variant="secondary"
            isCompact
            onPress={onReplace}
          />
          <Button label="Unpair" variant="destructive" isCompact onPress={onUnpair} />
        </ButtonRow>
      </Card>
      <Card isList>
        <ScreenPinningRow />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xxl, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  tabletCard: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
