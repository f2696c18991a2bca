import { DINNER } from '../../../test/meals';
import { createTestFamily } from '../../../test/testFamily';
import { duplicateSavedMenu, getSavedMenus } from './savedMenus';

test('a duplicate has the same foods in new sections', async () => {
  const { parent } = await createTestFamily({ savedMenus: [DINNER] });
  const [original] = getSavedMenus(parent.store);

  const copy = await duplicateSavedMenu(parent, original);

  expect(copy.sections[0].foodIds).toEqual(['toast', 'peas', 'milk']);
  expect(copy.sections[0].id).not.toBe(original.sections[0].id);
});
