import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../storage/hooks';
import { Card } from '../../ui/Card';
import { DividedPlate } from '../../ui/DividedPlate';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { formatCount } from '../formatCount';
import { countPlates } from '../journal/journalTables';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { MENU_TEMPLATES } from '../menus/menuTemplates';
import { useParentClient } from '../ParentClientContext';
import { FileTaskButton } from './FileTaskButton';
import type { FileTask } from './useFileTask';

interface Props {
  task: FileTask;
  hasContent: boolean;
  isDisabled: boolean;
}

export function SaveCard({ task, hasContent, isDisabled }: Props): ReactElement {
  const reader = useReader(useParentClient().store);
  const kitchenItems = reader.getRecords(KITCHEN_ITEMS);
  const separator = useIsLargeText() ? '\n' : ' · ';
  const contents = [
    formatCount(countPlates(reader), 'plate'),
    formatCount(kitchenItems.length, 'food'),
    formatCount(reader.getRecords(MENU_TEMPLATES).length, 'saved menu'),
  ];
  return (
    <Card>
      <View style={styles.picture}>
        <DividedPlate width={120} foods={kitchenItems.slice(0, 3).map((item) => item.food)} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          Keep a safe copy
        </Text>
        <Text color="textSecondary" align="center">
          Your kitchen, menus and plates are only on this phone.
        </Text>
      </View>
      <Text variant="captionBold" color="accent" align="center">
        {hasContent ? contents.join(separator) : 'Nothing to save yet'}
      </Text>
      <FileTaskButton
        task={task}
        label="Save a backup"
        busyLabel="Saving…"
        errorTitle="Couldn’t save the backup"
        icon={Share}
        // An empty backup could replace a full one of the same name in the parent's cloud drive.
        isDisabled={isDisabled || !hasContent}
      />
      <Text variant="caption" color="textSecondary" align="center">
        One file, with your photos. Put it in your cloud drive, or send it to yourself.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingVertical: SPACING.xs },
  texts: { gap: SPACING.xs },
});
