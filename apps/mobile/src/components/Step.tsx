import type { ReactElement, ReactNode } from 'react';
import { Panel } from './Panel';
import { Words } from './Words';

interface StepProps {
  title: string;
  guidance: string;
  children: ReactNode;
}

/** The card for one step of a task: what it is, what to do, and the controls to do it with. */
export function Step({ title, guidance, children }: StepProps): ReactElement {
  return (
    <Panel>
      <Words preset="subheading" role="heading" aria-level={2}>
        {title}
      </Words>
      <Words soft>{guidance}</Words>
      {children}
    </Panel>
  );
}
