import { useScrollToTop } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReader } from '../../storage/hooks';
import { getLocalDate } from '../../time/calendarDate';
import { MINUTE_MS } from '../../time/durations';
import { formatDay } from '../../time/format';
import { useRenderAt } from '../../time/useRenderAt';
import { useTimedFlag } from '../../time/useTimedFlag';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { TabHeader } from '../../ui/TabHeader';
import { SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useMenuSender } from '../menus/useMenuSender';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { getFamily } from '../settings/family';
import { TrialBanner } from '../subscription/TrialBanner';
import { CurrentMenuCard } from './CurrentMenuCard';
import { DraftCard } from './DraftCard';
import { getHeadline } from './homeText';
import { getHomeView } from './homeView';
import { IdleCard } from './IdleCard';
import { NoTabletNotice } from './NoTabletNotice';
import { PlateCard } from './PlateCard';
import { RejectionNotice } from './RejectionNotice';
import { SendAgainSection } from './SendAgainSection';
import { useAlertPermissionPrompt } from './useAlertPermissionPrompt';

/** A Send moves the cards, so a repeated tap would land on another control, such as Take back. */
const INPUT_BLOCK_DURATION_MS = 800;

export function HomeScreen(): ReactElement {
  const { store, services } = useParentClient();
  const navigation = useParentNavigation();
  const reader = useReader(store);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isInputBlocked, setIsInputBlocked] = useTimedFlag(INPUT_BLOCK_DURATION_MS);
  const sender = useMenuSender(() => setIsInputBlocked(true));

  const now = services.clock.now();
  const view = getHomeView(reader, now);
  const { status, currentMenu, latestPlate } = view;
  const currentMenuId = currentMenu?.menu.id;
  const headline = getHeadline(status, getFamily(reader).childNickname);

  useRenderAt(view.statusEndsAt ?? now + MINUTE_MS);
  useAnnouncement(status === 'idle' || status === 'draft' ? null : headline);
  useAlertPermissionPrompt(status === 'sent' || status === 'opened');
  useScrollToTop(scrollRef);
  useEffect(() => {
    if (currentMenuId) scrollRef.current?.scrollTo({ y: 0 });
  }, [currentMenuId]);

  return (
    <Screen scrollRef={scrollRef}>
      <TabHeader
        overline={formatDay(getLocalDate(now))}
        title={headline}
        trailing={
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <View style={[styles.cards, isInputBlocked && styles.blocked]}>
        <RejectionNotice />
        {view.latePlates.map((plate) => (
          <PlateCard key={plate.id} kind="late" plate={plate} sender={sender} />
        ))}
        {currentMenu && <CurrentMenuCard menu={currentMenu.menu} status={status} sender={sender} />}
        {latestPlate && (
          <PlateCard key={latestPlate.id} kind="latest" plate={latestPlate} sender={sender} />
        )}
        {view.unpreparedPlates.length > 0 && <SectionHeading title="Still to prepare" isSubtle />}
        {view.unpreparedPlates.map((plate) => (
          <PlateCard key={plate.id} kind="unprepared" plate={plate} sender={sender} />
        ))}
        {view.draft && (
          <DraftCard draft={view.draft} isCompact={status !== 'draft'} sender={sender} />
        )}
        {status === 'idle' && <IdleCard />}
        {status !== 'noTablet' && (
          <NoTabletNotice message="Menus can also be chosen on this phone." />
        )}
        <TrialBanner />
        <SendAgainSection sender={sender} hasNewMenuButton={status !== 'idle'} />
      </View>
      {sender.confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  blocked: { pointerEvents: 'box-only' },
});
