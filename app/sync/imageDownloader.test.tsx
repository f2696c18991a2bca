import { LIBRARY_IMAGES } from '@child-meal-menu/catalog/images';
import { screen, waitFor } from '@testing-library/react-native';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { DINNER } from '../../test/meals';
import { renderApp } from '../../test/renderApp';
import { createTestFamily } from '../../test/testFamily';

test('a tablet whose build lacks a library picture shows the server’s copy', async () => {
  LIBRARY_IMAGES.delete('toast');
  const { tablet } = await createTestFamily({ sentMenu: DINNER });

  await renderApp(tablet);

  const tile = await screen.findByRole('checkbox', { name: 'Toast' });
  const uri = await waitFor(
    () => tile.queryAll(({ type }) => type === 'Image')[0].props.source.uri,
  );
  expect(await readFile(fileURLToPath(uri))).toEqual(
    await readFile(require.resolve('@child-meal-menu/catalog/images/toast.webp')),
  );
});
