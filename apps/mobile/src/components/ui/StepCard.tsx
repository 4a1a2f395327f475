import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Text } from './Text';

interface StepCardProps {
  title: string;
  guidance: string;
  children: ReactNode;
}

/** The card for one step of a task: what it is, what to do, and the controls to do it with. */
export function StepCard({ title, guidance, children }: StepCardProps): ReactElement {
  return (
    <Card>
      <Text preset="subheading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text secondary>{guidance}</Text>
      {children}
    </Card>
  );
}
