import { zodResolver } from '@hookform/resolvers/zod';
import { pathwayNamingSchema, type Draft } from '@mendalong/shared/contracts/drafts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DraftForm } from './DraftForm';
import { NamingFields } from './NamingFields';

export function PathwayNameForm({ route }: StaticScreenProps<{ draft: Draft }>): ReactElement {
  const { draft } = route.params;
  const form = useForm({
    resolver: zodResolver(pathwayNamingSchema),
    defaultValues: { name: draft.name, treatment: draft.treatment },
  });
  return (
    <DraftForm
      draft={draft}
      form={form}
      edit={(naming) => (pathway) => ({ ...pathway, ...naming })}
    >
      <NamingFields />
    </DraftForm>
  );
}
