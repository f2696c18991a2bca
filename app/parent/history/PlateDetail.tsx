import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { deletePlate } from '../journal/editPlates';
import { getPlateKey, type Plate } from '../journal/plate';
import { useParentNavigation } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useParentClient } from '../ParentClientContext';
import { getMealName } from './historyText';
import { NoteField } from './NoteField';
import { PlateSection } from './PlateSection';
import { PlateSummary } from './PlateSummary';
import { usePlateNote } from './usePlateNote';

export function PlateDetail({ plate }: { plate: Plate }): ReactElement {
  const { store } = useParentClient();
  const navigation = useParentNavigation();
  const showBanner = useBanner();
  const note = usePlateNote(plate);
  const guard = useDiscardGuard(note.error !== null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const deletion = useAction(async () => {
    await deletePlate(store, getPlateKey(plate));
    setIsDeleteOpen(false);
    guard.leaveScreen();
    showBanner({ message: 'Plate deleted' });
  }, 'Couldn’t delete this plate. Please try again.');

  // The note comes last, so this keeps it and its error above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (note.error) scrollRef.current?.scrollToEnd();
  }, [note.error]);

  const header = (
    <NavigationHeader
      title={getMealName(plate)}
      onBack={navigation.goBack}
      trailing={
        <IconButton icon={Trash} label="Delete plate" onPress={() => setIsDeleteOpen(true)} />
      }
    />
  );
  return (
    <Screen header={header} scrollRef={scrollRef}>
      <PlateSummary plate={plate} />
      {plate.menu.sections.map((section) => (
        <PlateSection key={section.id} plate={plate} section={section} />
      ))}
      <NoteField note={note} />
      <ConfirmSheet
        isOpen={isDeleteOpen}
        title="Delete this plate?"
        message="It will be removed from History, Insights and new Snapshots, with its note. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isBusy}
        onConfirm={deletion.run}
        onClose={() => setIsDeleteOpen(false)}
      />
      {guard.sheet}
    </Screen>
  );
}
