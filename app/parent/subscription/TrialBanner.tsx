import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useValue } from '../../storage/hooks';
import { MINUTE_MS } from '../../time/durations';
import { useNow } from '../../time/useNow';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { ENTITLEMENT } from './access';
import { describeTrialEnd } from './trialTime';
import { useAccess } from './useAccess';

/** Renders nothing outside the trial. */
export function TrialBanner(): ReactElement | null {
  const { colors } = useTheme();
  const navigation = useParentNavigation();
  const { tier } = useAccess();
  const { trialEndsAt } = useValue(useParentClient().store, ENTITLEMENT);
  const now = useNow(MINUTE_MS);
  if (tier !== 'trial' || trialEndsAt === null) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('Subscription')}
      style={[styles.banner, { backgroundColor: colors.accentContainer }]}
    >
      <Icon icon={CalendarClock} size={20} color="accent" />
      <Text variant="label" color="accent" style={styles.label}>
        {describeTrialEnd(trialEndsAt, now)}
      </Text>
      <Icon icon={ChevronRight} size={20} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flex: 1 },
});
