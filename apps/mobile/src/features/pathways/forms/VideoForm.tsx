import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { MOST_STEPS, type ContentItem } from '@mendalong/shared/contracts/pathways';
import { uploadedVideoSchema } from '@mendalong/shared/contracts/uploads';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';
import { videoUpload } from '#services/api/drafts.ts';
import { useUpload } from '#store/useUpload.ts';
import { AddButton } from '../components/AddButton';
import { isListed, removeItem, saveItem } from '../edits';
import { OnlyForField } from '../options/OnlyForField';
import { CaptionFields } from './CaptionFields';
import { FormDay } from './DayField';
import { DraftForm } from './DraftForm';
import { RepeatedFields } from './RepeatedFields';
import { StageField } from './StageField';
import { toTypedVideo, typedVideoSchema } from './typedContent';
import { VideoFileCard } from './VideoFileCard';

type Props = StaticScreenProps<{ draft: Draft; item: ContentItem }>;

export function VideoForm({ route }: Props): ReactElement {
  const { draft, item } = route.params;
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(typedVideoSchema),
    defaultValues: toTypedVideo(item, draft.videos),
  });
  const { control } = form;
  const steps = useFieldArray({ control, name: 'steps' });
  const stepName = (position: number): string => t('pathwayForms.step', { number: position + 1 });

  const { field: file } = useController({ control, name: 'file' });
  const upload = useUpload(videoUpload, uploadedVideoSchema, file.onChange);

  return (
    <DraftForm
      draft={draft}
      itemId={item.id}
      form={form}
      edit={(checked) => saveItem('contentItems', checked)}
      removal={
        isListed(draft.definition.contentItems, item) && {
          kind: 'video',
          edit: removeItem('contentItems', item.id),
        }
      }
      isUploading={upload.isBusy}
    >
      <FormText control={control} name="title" label={t('pathwayForms.title')} />
      <VideoFileCard file={file.value} upload={upload} onDetach={() => file.onChange(null)} />
      <FormText control={control} name="body" label={t('pathwayForms.introduction')} multiline />
      <RepeatedFields
        label={t('task.steps')}
        fields={steps.fields}
        nameAt={stepName}
        inputsAt={(position) => (
          <FormText
            control={control}
            name={`steps.${position}.text`}
            label={stepName(position)}
            multiline
          />
        )}
        onRemove={steps.remove}
        onSwap={steps.swap}
      >
        {steps.fields.length < MOST_STEPS && (
          <AddButton label={t('pathwayForms.addStep')} onPress={() => steps.append({ text: '' })} />
        )}
      </RepeatedFields>
      <FormText
        control={control}
        name="repetitions"
        label={t('pathwayForms.repetitions')}
        hint={t('pathwayForms.repetitionsHint')}
      />
      <CaptionFields />
      <FormDay name="releaseDayOffset" label={t('pathwayForms.releaseDay')} />
      <StageField draft={draft} />
      <OnlyForField definition={draft.definition} />
    </DraftForm>
  );
}
