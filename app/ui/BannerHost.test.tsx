import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ActionSheet } from './ActionSheet';
import { BannerHost } from './BannerHost';
import { useBanner } from './useBanner';

function RemoveSheet({ onUndo }) {
  const showBanner = useBanner();
  const [isOpen, setIsOpen] = useState(true);
  const action = {
    label: 'Remove',
    icon: X,
    onPress: () => showBanner({ message: 'Removed.', onUndo }),
  };
  return (
    <ActionSheet
      isOpen={isOpen}
      title="Toast"
      actions={[action]}
      onClose={() => setIsOpen(false)}
    />
  );
}

async function pressRemove(onUndo = jest.fn()) {
  await render(
    <BannerHost>
      <RemoveSheet onUndo={onUndo} />
    </BannerHost>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await waitFor(() =>
    expect(screen.queryByText('Remove', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
}

test('a banner outlives the sheet that closed in the same press', async () => {
  await pressRemove();

  expect(screen.getByText('Removed.')).toBeOnTheScreen();
});

test('Undo calls onUndo and hides the banner', async () => {
  const onUndo = jest.fn();
  await pressRemove(onUndo);

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed.')).not.toBeOnTheScreen();
});
