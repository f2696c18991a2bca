import Pin from 'lucide-react-native/icons/pin';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Sheet } from '../../ui/Sheet';
import { StepList } from './StepList';

const TITLE = 'Keep the tablet in this app';
const IPAD_STEPS = [
  'In Settings, open Accessibility and turn on Guided Access.',
  'Open Child Meal Menu, then triple-click the top or Home button.',
];
const ANDROID_STEPS = [
  'In Settings, search for “pin” and turn on app pinning.',
  'In recent apps, tap the Child Meal Menu icon, then Pin.',
];

export function ScreenPinningRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Pin}
        title={TITLE}
        subtitle="Guided Access and screen pinning"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <SectionHeading title="On an iPad" isSubtle />
        <StepList steps={IPAD_STEPS} />
        <SectionHeading title="On an Android tablet" isSubtle />
        <StepList steps={ANDROID_STEPS} />
      </Sheet>
    </>
  );
}
