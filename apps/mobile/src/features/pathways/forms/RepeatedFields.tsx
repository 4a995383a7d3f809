import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { MoveButtons } from '../components/MoveButtons';

interface Props {
  label: string;
  /** From `useFieldArray`. */
  fields: { id: string }[];
  nameAt: (position: number) => string;
  inputsAt: (position: number) => ReactNode;
  /** Left out where no more may be removed. */
  onRemove?: (position: number) => void;
  /** Left out where the order is not the user's to choose. */
  onSwap?: (position: number, otherPosition: number) => void;
  /** The buttons that add more. */
  children: ReactNode;
}

/** A list inside a form, such as an exercise's steps, with a card for each entry. */
export function RepeatedFields({
  label,
  fields,
  nameAt,
  inputsAt,
  onRemove,
  onSwap,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack $gap="xs">
      <GroupLabel>{label}</GroupLabel>
      {fields.map(({ id }, position) => (
        <Card key={id} $gap="xs">
          {inputsAt(position)}
          <Inline>
            <Fill>
              {onSwap && (
                <MoveButtons
                  name={nameAt(position)}
                  position={position}
                  count={fields.length}
                  onSwapWithNext={(earlier) => onSwap(earlier, earlier + 1)}
                />
              )}
            </Fill>
            {onRemove && (
              <IconButton
                icon="trash-outline"
                label={t('pathwayForms.removeEntry', { name: nameAt(position) })}
                onPress={() => onRemove(position)}
              />
            )}
          </Inline>
        </Card>
      ))}
      {children}
    </Stack>
  );
}
