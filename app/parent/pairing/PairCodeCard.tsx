import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../time/useNow';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useParentClient } from '../ParentClientContext';
import { useRequest } from '../useRequest';
import { CodeCharacters } from './CodeCharacters';
import { formatCountdown } from './countdown';
import { createPairCode } from './createPairCode';

const COUNTDOWN_INTERVAL_MS = 1000;

export function PairCodeCard(): ReactElement {
  const client = useParentClient();
  const [request, requestNewCode] = useRequest(() => createPairCode(client));
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const pairCode = request.status === 'loaded' ? request.result : null;

  if (request.status === 'failed') {
    return (
      <Card style={styles.card}>
        <Notice
          icon={CloudOff}
          title="Couldn’t get a code"
          message="Check your connection."
          isAnnounced
        />
        <Button label="Try again" icon={RefreshCw} isCompact onPress={requestNewCode} />
      </Card>
    );
  }
  if (pairCode && now >= pairCode.expiresAt) {
    return (
      <Card style={styles.card}>
        <Notice
          icon={Clock}
          title="The code has expired"
          message="A code works for 15 minutes."
          isAnnounced
        />
        <Button label="New code" icon={RefreshCw} isCompact onPress={requestNewCode} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <CodeCharacters code={pairCode?.code ?? null} />
      <View style={styles.footer}>
        <View style={styles.status}>
          <Icon icon={Clock} size={18} color="textSecondary" />
          <Text color="textSecondary" style={styles.countdown}>
            {pairCode
              ? `Works for ${formatCountdown(pairCode.expiresAt - now)}`
              : 'Getting a code…'}
          </Text>
        </View>
        <Button
          label="New code"
          icon={RefreshCw}
          variant="text"
          isCompact
          isBusy={!pairCode}
          onPress={requestNewCode}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.xs,
  },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  countdown: { fontVariant: ['tabular-nums'] },
});
