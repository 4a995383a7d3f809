import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { ArticleForm } from '../features/pathways/forms/ArticleForm';
import { AssessmentForm } from '../features/pathways/forms/AssessmentForm';
import { ConversionForm } from '../features/pathways/forms/ConversionForm';
import { PathwayNameForm } from '../features/pathways/forms/PathwayNameForm';
import { QuestionForm } from '../features/pathways/forms/QuestionForm';
import { RuleForm } from '../features/pathways/forms/RuleForm';
import { StageForm } from '../features/pathways/forms/StageForm';
import { TaskTemplateForm } from '../features/pathways/forms/TaskTemplateForm';
import { VideoForm } from '../features/pathways/forms/VideoForm';
import { ImportReviewScreen } from '../features/pathways/importing/ImportReviewScreen';
import { AssessmentTrialScreen } from '../features/pathways/rehearsal/AssessmentTrialScreen';
import { PathwayPreviewScreen } from '../features/pathways/rehearsal/PathwayPreviewScreen';
import { NewPathwayScreen } from '../features/pathways/screens/NewPathwayScreen';
import { PathwayAssessmentScreen } from '../features/pathways/screens/PathwayAssessmentScreen';
import { PathwayEditorScreen } from '../features/pathways/screens/PathwayEditorScreen';
import { PathwayPublishScreen } from '../features/pathways/screens/PathwayPublishScreen';
import { PathwayRulesScreen } from '../features/pathways/screens/PathwayRulesScreen';
import { PathwayStageScreen } from '../features/pathways/screens/PathwayStageScreen';
import { PathwaysScreen } from '../features/pathways/screens/PathwaysScreen';
import type { StaffRoutes } from './routes';

type StaffStack = ReturnType<typeof createNativeStackNavigator<StaffRoutes>>;

/** The Pathway Editor's part of the staff stack. A navigator takes screens, not components around them. */
export function pathwayScreens({ Screen }: StaffStack, t: TFunction): ReactElement {
  return (
    <>
      <Screen name="Pathways" component={PathwaysScreen} options={{ title: t('pathways.title') }} />
      <Screen
        name="NewPathway"
        component={NewPathwayScreen}
        options={{ title: t('pathways.new') }}
      />
      <Screen
        name="PathwayEditor"
        component={PathwayEditorScreen}
        options={{ title: t('pathways.editor') }}
      />
      <Screen
        name="PathwayStage"
        component={PathwayStageScreen}
        options={{ title: t('pathways.kind.stage') }}
      />
      <Screen
        name="PathwayAssessment"
        component={PathwayAssessmentScreen}
        options={{ title: t('pathways.kind.assessment') }}
      />
      <Screen
        name="PathwayRules"
        component={PathwayRulesScreen}
        options={{ title: t('pathways.rules') }}
      />
      <Screen
        name="PathwayPublish"
        component={PathwayPublishScreen}
        options={{ title: t('publishing.review') }}
      />
      <Screen
        name="PathwayPreview"
        component={PathwayPreviewScreen}
        options={{ title: t('rehearsal.preview') }}
      />
      <Screen
        name="AssessmentTrial"
        component={AssessmentTrialScreen}
        options={{ title: t('rehearsal.tryAssessment') }}
      />
      <Screen
        name="PathwayNameForm"
        component={PathwayNameForm}
        options={{ title: t('pathways.rename') }}
      />
      <Screen
        name="StageForm"
        component={StageForm}
        options={{ title: t('pathways.kind.stage') }}
      />
      <Screen
        name="TaskTemplateForm"
        component={TaskTemplateForm}
        options={{ title: t('pathways.kind.task') }}
      />
      <Screen
        name="ArticleForm"
        component={ArticleForm}
        options={{ title: t('pathways.kind.article') }}
      />
      <Screen
        name="VideoForm"
        component={VideoForm}
        options={{ title: t('pathways.kind.video') }}
      />
      <Screen
        name="AssessmentForm"
        component={AssessmentForm}
        options={{ title: t('pathways.kind.assessment') }}
      />
      <Screen
        name="QuestionForm"
        component={QuestionForm}
        options={{ title: t('pathways.kind.question') }}
      />
      <Screen
        name="ConversionForm"
        component={ConversionForm}
        options={{ title: t('pathways.conversion') }}
      />
      <Screen name="RuleForm" component={RuleForm} options={{ title: t('pathways.kind.rule') }} />
      <Screen
        name="ImportReview"
        component={ImportReviewScreen}
        options={{ title: t('questionnaireImport.review') }}
      />
    </>
  );
}
