import { useState, type ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { useParentClient } from '../ParentClientContext';
import { getFamily, getTablet } from '../settings/family';
import { PairCodeView } from './PairCodeView';
import { PairedView } from './PairedView';
import { removeDevice } from './removeDevice';
import { UnansweredMenuNotice } from './UnansweredMenuNotice';

/** Shows the paired tablet, or a family code until a new tablet has used it. */
export function PairingView(): ReactElement {
  const client = useParentClient();
  const showBanner = useBanner();
  const reader = useReader(client.store);
  const tablet = getTablet(reader);
  const { childNickname } = getFamily(reader);
  const [openSheet, setOpenSheet] = useState<'unpair' | 'replace' | null>(null);
  const [replacedTabletId, setReplacedTabletId] = useState<string>();
  const closeSheet = (): void => setOpenSheet(null);

  const unpair = useAction(async () => {
    if (tablet) await removeDevice(client, tablet.id);
    closeSheet();
    showBanner({ message: 'Tablet unpaired' });
  }, 'Couldn’t unpair the tablet. Check your connection and try again.');

  return (
    <>
      {tablet && tablet.id !== replacedTabletId ? (
        <PairedView
          tablet={tablet}
          nickname={childNickname}
          onReplace={() => setOpenSheet('replace')}
          onUnpair={() => setOpenSheet('unpair')}
        />
      ) : (
        <PairCodeView nickname={childNickname} />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'unpair'}
        title="Unpair the tablet?"
        message="It stops getting menus, and needs a new code to pair again. Your kitchen, menus and plates stay on this phone."
        confirmLabel="Unpair"
        isDestructive
        isBusy={unpair.isBusy}
        onConfirm={unpair.run}
        onClose={closeSheet}
      >
        <UnansweredMenuNotice />
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={openSheet === 'replace'}
        title="Pair a different tablet?"
        message="A family has one tablet. As soon as the new one pairs, the current one is unpaired."
        confirmLabel="Get a code"
        onConfirm={() => {
          setReplacedTabletId(tablet?.id);
          closeSheet();
        }}
        onClose={closeSheet}
      >
        <UnansweredMenuNotice />
      </ConfirmSheet>
    </>
  );
}
