import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { MOST_STEPS, type ContentItem } from '@mendalong/shared/contracts/pathways';
import type { UploadedVideo } from '@mendalong/shared/contracts/uploads';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../../components/ui/formFields';
import { videoUpload } from '../../../services/api/drafts';
import { useUpload } from '../../../store/useUpload';
import { AddButton } from '../components/AddButton';
import { isListed, removeItem, saveItem } from '../edits';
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
    defaultValues: toTypedVideo(item),
  });
  const { control } = form;
  const steps = useFieldArray({ control, name: 'steps' });
  const stepName = (position: number): string => t('pathwayForms.step', { number: position + 1 });

  const [file, setFile] = useState(draft.videos.find(({ mediaId }) => mediaId === item.mediaId));
  function attach(video: UploadedVideo | undefined): void {
    setFile(video);
    form.setValue('mediaId', video?.mediaId ?? null, { shouldDirty: true });
  }
  const upload = useUpload<UploadedVideo>(videoUpload, attach);

  return (
    <DraftForm
      draft={draft}
      itemId={item.id}
      form={form}
      edit={(checked) => saveItem('contentItems', { ...checked, mediaId: file?.mediaId ?? null })}
      removal={
        isListed(draft.definition.contentItems, item) && {
          kind: 'video',
          edit: removeItem('contentItems', item.id),
        }
      }
      isUploading={upload.isBusy}
    >
      <FormText control={control} name="title" label={t('pathwayForms.title')} />
      <VideoFileCard file={file} upload={upload} onDetach={() => attach(undefined)} />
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
    </DraftForm>
  );
}
