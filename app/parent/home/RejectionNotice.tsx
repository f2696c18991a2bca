import type { ReactElement } from 'react';
import { useValue } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { useParentClient } from '../ParentClientContext';
import { REJECTED_OPERATION } from '../sync/parentOutbox';
import { describeRejection } from './homeText';

export function RejectionNotice(): ReactElement | null {
  const { store } = useParentClient();
  const rejection = useValue(store, REJECTED_OPERATION);
  const message = rejection && describeRejection(rejection);
  const dismissAction = useAction(() =>
    store.write((transaction) => transaction.setValue(REJECTED_OPERATION, null)),
  );

  if (!message) return null;
  return (
    <Notice message={message} isAnnounced>
      <Button label="Dismiss" variant="text" isCompact onPress={dismissAction.run} />
    </Notice>
  );
}
