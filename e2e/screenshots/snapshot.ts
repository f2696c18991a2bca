import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEMO_FAMILY } from '../../dev/demo/demoFamily';
import { captureScreen, SCREENSHOT_DIRECTORY } from '../fixtures/captureScreen';
import { getButton } from '../fixtures/locators';
import { LONG_TEXT_SETUP } from '../fixtures/menuSetups';
import {
  createSnapshot,
  openSnapshot,
  SHARE_LABEL,
  typeQuestions,
} from '../fixtures/snapshotActions';
import { test } from '../fixtures/test';

const QUESTIONS = 'Sam has not chosen yogurt since the holidays. Should we keep offering it?';

test('form and failure', async ({ openDevice }) => {
  const phone = await openDevice('phone', DEMO_FAMILY);
  await openSnapshot(phone);
  await captureScreen(phone, 'form');

  await typeQuestions(phone, QUESTIONS);
  await phone.evaluateServices(({ shareSheet }) => shareSheet.enqueueResult('failed'));
  await getButton(phone, SHARE_LABEL).tap();
  await phone.page.getByText('Couldn’t create the PDF').waitFor();
  await captureScreen(phone, 'failed');
});

test('creating and locked', async ({ openDevice }) => {
  const phone = await openDevice('phone', DEMO_FAMILY);
  await openSnapshot(phone);
  await phone.evaluateServices(({ shareSheet }) => {
    shareSheet.shareFile = () => new Promise(() => {});
  });
  await getButton(phone, SHARE_LABEL).tap();
  await phone.page.getByText(/^Creating… 9\d%/).waitFor();
  await captureScreen(phone, 'creating');

  await phone.evaluateServices(({ billing }) => billing.setStatus('expired'));
  await getButton(phone, 'See plans').waitFor();
  await captureScreen(phone, 'locked');
});

test('dates with no plates', async ({ openDevice }) => {
  const phone = await openDevice('phone', DEMO_FAMILY);
  await openSnapshot(phone);
  await phone.page.getByRole('button', { name: /^To / }).tap();
  await phone.page.getByRole('dialog').getByLabel('To').fill('2026-01-05');
  await getButton(phone, 'OK').tap();
  await phone.page.getByText(/^No plates/).waitFor();
  await captureScreen(phone, 'no-plates');
});

test('longest text', async ({ openDevice }) => {
  const phone = await openDevice('phone', { ...DEMO_FAMILY, nickname: LONG_TEXT_SETUP.nickname });
  await openSnapshot(phone);
  await typeQuestions(phone, `${QUESTIONS} `.repeat(7));
  await captureScreen(phone, 'too-long');

  await phone.setTextSizePercent(200);
  await captureScreen(phone, 'large-text');
});

test('sample PDF', async ({ openDevice }) => {
  const { bytes } = await createSnapshot(await openDevice('phone', DEMO_FAMILY), {
    questions: QUESTIONS,
  });
  const directory = join(SCREENSHOT_DIRECTORY, 'snapshot');
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'sample-snapshot.pdf'), bytes);
});
