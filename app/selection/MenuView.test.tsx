import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { buildSelections } from '../../dev/demo/buildSelections';
import { buildFood, buildMenu, buildSection } from '../../test/builders';
import { createTestServices } from '../../test/testDevice';
import { ServicesContext } from '../services/ServicesContext';
import { MenuView } from './MenuView';

function buildThreeSectionMenu(overrides = {}) {
  const sections = [
    buildSection({ name: 'Main', pickLimit: 2 }),
    buildSection({
      name: 'Side',
      foods: [buildFood({ name: 'Peas' }), buildFood({ name: 'Broccoli' })],
    }),
    buildSection({ name: 'Drink', foods: [buildFood({ name: 'Milk' })] }),
  ];
  return buildMenu({ sections, ...overrides });
}

/** The clock moves only by advanceTime, so that a slow render cannot separate a double tap. */
async function renderMenu(overrides = {}) {
  const services = createTestServices();
  services.clock.setPaused(true);
  const props = {
    menu: buildThreeSectionMenu(),
    initialSelections: [],
    isSpeechEnabled: false,
    onDone: jest.fn(),
    onNotNow: jest.fn(),
    ...overrides,
  };
  await render(
    <ServicesContext value={services}>
      <MenuView {...props} />
    </ServicesContext>,
  );
  return { ...services, ...props };
}

const getTile = (name) => screen.getByRole('checkbox', { name });
const getButton = (name) => screen.getByRole('button', { name });
const pressTile = (name) => fireEvent.press(getTile(name));
const pressButton = (name) => fireEvent.press(getButton(name));

test('Done is disabled while nothing is chosen', async () => {
  await renderMenu();

  expect(getButton('Done')).toBeDisabled();
});

test('Done reports the picks of every section, before the last section too', async () => {
  const { onDone } = await renderMenu();
  await pressTile('Toast');
  await pressButton('Next');
  await pressTile('Peas');

  await pressButton('Done');

  expect(onDone.mock.calls).toMatchObject([
    [[{ foodIds: ['toast'] }, { foodIds: ['peas'] }, { foodIds: [] }]],
  ]);
});

test('the plate at the top lists the picks in the order of tapping', async () => {
  await renderMenu();

  await pressTile('Crackers');
  await pressTile('Toast');

  expect(screen.getByLabelText('Main: Crackers, Toast')).toBeOnTheScreen();
});

test('initial selections show as selected', async () => {
  const menu = buildMenu();

  await renderMenu({ menu, initialSelections: buildSelections(menu, ['pancakes']) });

  expect(getTile('Pancakes')).toBeChecked();
});

test('a burst of taps 300 ms apart counts as one', async () => {
  const { clock } = await renderMenu();

  for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
    await pressTile('Toast');
    await act(() => clock.advanceTime(300));
  }

  expect(getTile('Toast')).toBeChecked();
});

test('a double tap on Next turns one page', async () => {
  await renderMenu();

  await pressButton('Next');
  await pressButton('Next');

  expect(screen.getByRole('heading')).toHaveTextContent('Side');
});

test('holding a tile selects it', async () => {
  await renderMenu();

  await userEvent.longPress(getTile('Toast'));

  expect(getTile('Toast')).toBeChecked();
});

test('a menu opens on the food that ran out, which cannot be chosen', async () => {
  await renderMenu({ menu: buildThreeSectionMenu({ unavailableFoodIds: ['peas'] }) });

  expect(getTile('Peas, no more today')).toBeDisabled();
});

test('Not now is reported only after its confirmation', async () => {
  const { onNotNow } = await renderMenu();

  await pressButton('Not now');
  expect(onNotNow).not.toHaveBeenCalled();

  await pressButton('Not now');
  expect(onNotNow).toHaveBeenCalledTimes(1);
});

test('Keep choosing returns to the same section with its picks', async () => {
  await renderMenu();
  await pressButton('Next');
  await pressTile('Peas');
  await pressButton('Not now');

  await pressButton('Keep choosing');

  expect(getTile('Peas')).toBeChecked();
});

test('read aloud speaks selections, and is silent at the limit and on deselection', async () => {
  const { speech, clock } = await renderMenu({ isSpeechEnabled: true });

  for (const name of ['Toast', 'Pancakes', 'Crackers', 'Toast']) {
    await pressTile(name);
    await act(() => clock.advanceTime(1000));
  }

  expect(speech.spokenTexts).toEqual(['Toast', 'Pancakes']);
});

test('nothing is spoken while read aloud is off', async () => {
  const { speech } = await renderMenu();

  await pressTile('Toast');

  expect(speech.spokenTexts).toEqual([]);
});

test('choosing works on a device with no voice', async () => {
  const { speech } = await renderMenu({ isSpeechEnabled: true });
  speech.removeVoice();

  await pressTile('Toast');

  expect(getTile('Toast')).toBeChecked();
});
