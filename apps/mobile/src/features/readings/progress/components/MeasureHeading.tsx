import type { ReactElement } from 'react';
import { Chevron, LeadingIcon } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import type { Measure } from '../measure';

/** The first line of a card or a row that opens a measure's chart. */
export function MeasureHeading({ measure }: { measure: Measure }): ReactElement {
  return (
    <Inline $gap="xs">
      <LeadingIcon name={measure.icon} ink="accent" size={20} />
      <Fill>
        <Text variant="strong" ink="accent">
          {measure.title}
        </Text>
      </Fill>
      <Chevron />
    </Inline>
  );
}
