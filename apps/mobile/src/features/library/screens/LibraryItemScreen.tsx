import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { ExerciseSteps } from '#features/tasks/components/ExerciseSteps.tsx';
import { useSpace } from '#store/hooks.ts';
import { useRefreshInView } from '#store/useServerData.ts';
import { Article } from '../components/Article';
import { ExerciseTasks } from '../components/ExerciseTasks';
import { QuestionAndAnswer } from '../components/QuestionAndAnswer';
import { SavedPictures } from '../components/SavedPictures';
import { Understanding } from '../components/Understanding';
import { VideoCard } from '../components/VideoCard';
import { useLibrary } from '../useLibrary';
import { useMarkOpened } from '../useMark';

/** An article to read or, for a video, the Video Player. */
export function LibraryItemScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  useRefreshInView(library.refresh);
  if (!library.data) return <PendingScreen source={library} />;

  const item = library.data.find(({ id }) => id === route.params.itemId);
  if (item) return <OpenItem key={item.id} latest={item} onRefresh={library.refresh} />;
  return (
    <Screen onRefresh={library.refresh}>
      <EmptyState icon="book-outline" title={t('library.goneTitle')} body={t('library.goneBody')} />
    </Screen>
  );
}

interface OpenItemProps {
  latest: LibraryItem;
  onRefresh: () => Promise<unknown>;
}

function OpenItem({ latest, onRefresh }: OpenItemProps): ReactElement {
  const { t } = useTranslation();
  const { role, status } = useSpace();
  // "Understood" must refer to the text that was read, so a new edition is shown only on request.
  const [opened, setOpened] = useState(latest);
  const isOutdated = opened.edition !== latest.edition;
  const item = isOutdated ? { ...opened, questions: latest.questions } : latest;
  // Only on opening: an answer that arrives while the screen is left open has not been seen yet.
  const markOpened = useEffectEvent(useMarkOpened(item));
  useEffect(() => markOpened(), [opened]);
  useAnnouncement(isOutdated ? t('library.justUpdated') : undefined);

  const offerOfLatest = (
    <>
      <Text variant="strong" ink="warning">
        {t('library.justUpdated')}
      </Text>
      <Button label={t('library.showUpdate')} onPress={() => setOpened(latest)} />
    </>
  );
  return (
    <Screen key={item.edition} footer={isOutdated && offerOfLatest} onRefresh={onRefresh}>
      <Text variant="title">{item.title}</Text>
      {opened.isUpdated && !isOutdated && (
        <Notice tone="info" message={t('library.updatedNotice')} />
      )}
      {item.questions
        .filter(({ answer }) => answer !== null)
        .map((question) => (
          <QuestionAndAnswer key={question.id} question={question} />
        ))}
      {item.video && <VideoCard item={item} video={item.video} />}
      {item.body !== '' && <Article markdown={item.body} />}
      {item.pictures && <SavedPictures pictures={item.pictures} />}
      <ExerciseSteps steps={item.steps} repetitions={item.repetitions} />
      {item.kind === 'video' && <ExerciseTasks itemId={item.id} />}
      {role === 'patient' && status === 'active' && (
        <Understanding item={item} isOutdated={isOutdated} />
      )}
    </Screen>
  );
}
