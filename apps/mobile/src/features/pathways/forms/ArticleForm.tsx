import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import { uploadedPictureSchema } from '@mendalong/shared/contracts/uploads';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Article } from '#features/library/components/Article.tsx';
import { PicturesInSheet } from '#features/library/components/PicturesInSheet.tsx';
import { pictureUpload } from '#services/api/drafts.ts';
import { useUpload } from '#store/useUpload.ts';
import { isListed, removeItem, saveItem } from '../edits';
import { OnlyForField } from '../options/OnlyForField';
import { FormDay } from './DayField';
import { DraftForm } from './DraftForm';
import { PictureFields } from './PictureFields';
import { StageField } from './StageField';
import { toTypedArticle, typedArticleSchema, type TypedArticle } from './typedContent';

type Props = StaticScreenProps<{ draft: Draft; item: ContentItem }>;

export function ArticleForm({ route }: Props): ReactElement {
  const { draft, item } = route.params;
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(typedArticleSchema),
    defaultValues: toTypedArticle(item),
  });
  const [preview, setPreview] = useState<TypedArticle | null>(null);
  const pictures = useFieldArray({ control: form.control, name: 'pictures' });
  const upload = useUpload(pictureUpload, uploadedPictureSchema, (uploaded) =>
    pictures.append({ ...uploaded, description: '' })
  );

  return (
    <DraftForm
      draft={draft}
      itemId={item.id}
      form={form}
      edit={(checked) => saveItem('contentItems', checked)}
      removal={
        isListed(draft.definition.contentItems, item) && {
          kind: 'article',
          edit: removeItem('contentItems', item.id),
        }
      }
      isUploading={upload.isBusy}
    >
      <FormText control={form.control} name="title" label={t('pathwayForms.title')} />
      <FormText
        control={form.control}
        name="body"
        label={t('pathwayForms.body')}
        hint={t('pathwayForms.bodyHint')}
        multiline
        numberOfLines={12}
      />
      <PictureFields pictures={pictures} upload={upload} />
      <Button
        small
        variant="tinted"
        icon="eye-outline"
        label={t('pathwayForms.previewArticle')}
        onPress={() => setPreview(form.getValues())}
      />
      <FormDay name="releaseDayOffset" label={t('pathwayForms.releaseDay')} />
      <StageField draft={draft} />
      <OnlyForField definition={draft.definition} />
      {preview && (
        <Sheet title={preview.title || t('pathways.kind.article')} onClose={() => setPreview(null)}>
          <Article markdown={preview.body} />
          <PicturesInSheet pictures={preview.pictures ?? []} />
        </Sheet>
      )}
    </DraftForm>
  );
}
