import { MOST_PICTURES } from '@mendalong/shared/contracts/pathways';
import { PICTURE_LIMIT_MEGABYTES } from '@mendalong/shared/contracts/uploads';
import type { ReactElement } from 'react';
import { useFormContext, type UseFieldArrayReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { FormText } from '#components/ui/formFields.tsx';
import { PictureFrame } from '#components/ui/PictureFrame.tsx';
import { Text } from '#components/ui/Text.tsx';
import { UploadButton } from '#components/ui/UploadButton.tsx';
import { pictureOnServer } from '#services/api/library.ts';
import { useStores } from '#store/hooks.ts';
import type { UploadAction } from '#store/useUpload.ts';
import { RepeatedFields } from './RepeatedFields';
import type { TypedArticle } from './typedContent';

interface Props {
  pictures: UseFieldArrayReturn<TypedArticle, 'pictures'>;
  upload: UploadAction;
}

export function PictureFields({ pictures, upload }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { control } = useFormContext<TypedArticle>();

  function inputsAt(position: number): ReactElement {
    const picture = pictures.fields[position];
    return (
      <>
        <Thumbnail>
          {picture && <PictureFrame size={picture} source={pictureOnServer(api, picture)} />}
        </Thumbnail>
        <FormText
          control={control}
          name={`pictures.${position}.description`}
          label={t('pictures.description', { number: position + 1 })}
          hint={position === 0 ? t('pictures.descriptionHint') : undefined}
          multiline
        />
      </>
    );
  }

  return (
    <RepeatedFields
      label={t('pictures.title')}
      fields={pictures.fields}
      nameAt={(position) => t('pictures.numbered', { number: position + 1 })}
      inputsAt={inputsAt}
      onRemove={pictures.remove}
      onSwap={pictures.swap}
    >
      {pictures.fields.length < MOST_PICTURES && (
        <UploadButton label={t('pictures.add')} upload={upload} />
      )}
      <Text variant="small" ink="secondary">
        {t('pictures.limits', { most: MOST_PICTURES, limit: PICTURE_LIMIT_MEGABYTES })}
      </Text>
    </RepeatedFields>
  );
}

const Thumbnail = styled.View`
  width: 140px;
`;
