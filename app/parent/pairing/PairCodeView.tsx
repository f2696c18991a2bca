import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { PairCodeCard } from './PairCodeCard';
import { StepList } from './StepList';
import { TabletIllustration } from './TabletIllustration';

/** In the title's size, a longer nickname would push the code out of view. */
const MAX_TITLE_NICKNAME_LENGTH = 12;
const STEPS = [
  'Open Child Meal Menu on the tablet.',
  'Tap “This is my child’s tablet”.',
  'Type the code. This screen will update.',
];

export function PairCodeView({ nickname }: { nickname: string }): ReactElement {
  return (
    <>
      <Text
        role="heading"
        variant={nickname.length > MAX_TITLE_NICKNAME_LENGTH ? 'heading' : 'title'}
      >
        {`Type this code on\n${nickname}’s tablet`}
      </Text>
      <PairCodeCard />
      <StepList steps={STEPS} />
      <TabletIllustration />
    </>
  );
}
