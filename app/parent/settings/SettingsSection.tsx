import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { SectionHeading } from '../../ui/SectionHeading';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: Props): ReactElement {
  return (
    <>
      <SectionHeading title={title} isSubtle />
      <Card isList>{children}</Card>
    </>
  );
}
