import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { ArticleForm } from '#features/pathways/forms/ArticleForm.tsx';
import { AssessmentForm } from '#features/pathways/forms/AssessmentForm.tsx';
import { PathwayNameForm } from '#features/pathways/forms/PathwayNameForm.tsx';
import { QuestionForm } from '#features/pathways/forms/QuestionForm.tsx';
import { RuleForm } from '#features/pathways/forms/RuleForm.tsx';
import { StageForm } from '#features/pathways/forms/StageForm.tsx';
import { TaskTemplateForm } from '#features/pathways/forms/TaskTemplateForm.tsx';
import { VideoForm } from '#features/pathways/forms/VideoForm.tsx';
import { ImportReviewScreen } from '#features/pathways/importing/ImportReviewScreen.tsx';
import { KeyMeasureForm } from '#features/pathways/keyMeasures/KeyMeasureForm.tsx';
import { KeyMeasuresScreen } from '#features/pathways/keyMeasures/KeyMeasuresScreen.tsx';
import { PathwayOptionsScreen } from '#features/pathways/options/PathwayOptionsScreen.tsx';
import { PatientOptionForm } from '#features/pathways/options/PatientOptionForm.tsx';
import { TargetForm } from '#features/pathways/options/TargetForm.tsx';
import { AssessmentTrialScreen } from '#features/pathways/rehearsal/AssessmentTrialScreen.tsx';
import { PathwayPreviewScreen } from '#features/pathways/rehearsal/PathwayPreviewScreen.tsx';
import { ConversionForm } from '#features/pathways/scores/ConversionForm.tsx';
import { ScaleForm } from '#features/pathways/scores/ScaleForm.tsx';
import { TotalForm } from '#features/pathways/scores/TotalForm.tsx';
import { NewPathwayScreen } from '#features/pathways/screens/NewPathwayScreen.tsx';
import { PathwayAssessmentScreen } from '#features/pathways/screens/PathwayAssessmentScreen.tsx';
import { PathwayEditorScreen } from '#features/pathways/screens/PathwayEditorScreen.tsx';
import { PathwayPublishScreen } from '#features/pathways/screens/PathwayPublishScreen.tsx';
import { PathwayRulesScreen } from '#features/pathways/screens/PathwayRulesScreen.tsx';
import { PathwaysScreen } from '#features/pathways/screens/PathwaysScreen.tsx';
import { PathwayStageScreen } from '#features/pathways/screens/PathwayStageScreen.tsx';
import { PathwayLanguagesScreen } from '#features/pathways/translating/PathwayLanguagesScreen.tsx';
import { TranslationForm } from '#features/pathways/translating/TranslationForm.tsx';
import { TranslationReviewScreen } from '#features/pathways/translating/TranslationReviewScreen.tsx';
import { underHeaderLayout } from './layouts';
import type { StaffRoutes } from './routes';

const Stack = createNativeStackNavigator<StaffRoutes>();

/** An administrator's screens for writing and publishing pathways. */
export function pathwayScreens(t: TFunction): ReactElement {
  return (
    <Stack.Group screenLayout={underHeaderLayout}>
      <Stack.Screen
        name="Pathways"
        component={PathwaysScreen}
        options={{ title: t('pathways.title') }}
      />
      <Stack.Screen
        name="NewPathway"
        component={NewPathwayScreen}
        options={{ title: t('pathways.new') }}
      />
      <Stack.Screen
        name="PathwayEditor"
        component={PathwayEditorScreen}
        options={{ title: t('pathways.editor') }}
      />
      <Stack.Screen
        name="PathwayStage"
        component={PathwayStageScreen}
        options={{ title: t('pathways.kind.stage') }}
      />
      <Stack.Screen
        name="PathwayAssessment"
        component={PathwayAssessmentScreen}
        options={{ title: t('pathways.kind.assessment') }}
      />
      <Stack.Screen
        name="PathwayRules"
        component={PathwayRulesScreen}
        options={{ title: t('pathways.rules') }}
      />
      <Stack.Screen
        name="PathwayLanguages"
        component={PathwayLanguagesScreen}
        options={{ title: t('translating.title') }}
      />
      <Stack.Screen
        name="TranslationForm"
        component={TranslationForm}
        options={{ title: t('translating.translation') }}
      />
      <Stack.Screen
        name="TranslationReview"
        component={TranslationReviewScreen}
        options={{ title: t('translating.review.title') }}
      />
      <Stack.Screen
        name="PathwayOptions"
        component={PathwayOptionsScreen}
        options={{ title: t('pathwayOptions.title') }}
      />
      <Stack.Screen
        name="PatientOptionForm"
        component={PatientOptionForm}
        options={{ title: t('pathways.kind.option') }}
      />
      <Stack.Screen
        name="TargetForm"
        component={TargetForm}
        options={{ title: t('pathways.kind.target') }}
      />
      <Stack.Screen
        name="KeyMeasures"
        component={KeyMeasuresScreen}
        options={{ title: t('keyMeasures.title') }}
      />
      <Stack.Screen
        name="KeyMeasureForm"
        component={KeyMeasureForm}
        options={{ title: t('pathways.kind.keyMeasure') }}
      />
      <Stack.Screen
        name="PathwayPublish"
        component={PathwayPublishScreen}
        options={{ title: t('publishing.review') }}
      />
      <Stack.Screen
        name="PathwayPreview"
        component={PathwayPreviewScreen}
        options={{ title: t('rehearsal.preview') }}
      />
      <Stack.Screen
        name="AssessmentTrial"
        component={AssessmentTrialScreen}
        options={{ title: t('rehearsal.tryAssessment') }}
      />
      <Stack.Screen
        name="PathwayNameForm"
        component={PathwayNameForm}
        options={{ title: t('pathways.rename') }}
      />
      <Stack.Screen
        name="StageForm"
        component={StageForm}
        options={{ title: t('pathways.kind.stage') }}
      />
      <Stack.Screen
        name="TaskTemplateForm"
        component={TaskTemplateForm}
        options={{ title: t('pathways.kind.task') }}
      />
      <Stack.Screen
        name="ArticleForm"
        component={ArticleForm}
        options={{ title: t('pathways.kind.article') }}
      />
      <Stack.Screen
        name="VideoForm"
        component={VideoForm}
        options={{ title: t('pathways.kind.video') }}
      />
      <Stack.Screen
        name="AssessmentForm"
        component={AssessmentForm}
        options={{ title: t('pathways.kind.assessment') }}
      />
      <Stack.Screen
        name="QuestionForm"
        component={QuestionForm}
        options={{ title: t('pathways.kind.question') }}
      />
      <Stack.Screen
        name="ConversionForm"
        component={ConversionForm}
        options={{ title: t('pathways.conversion') }}
      />
      <Stack.Screen
        name="TotalForm"
        component={TotalForm}
        options={{ title: t('scoreForms.total') }}
      />
      <Stack.Screen
        name="ScaleForm"
        component={ScaleForm}
        options={{ title: t('scoreForms.scale') }}
      />
      <Stack.Screen
        name="RuleForm"
        component={RuleForm}
        options={{ title: t('pathways.kind.rule') }}
      />
      <Stack.Screen
        name="ImportReview"
        component={ImportReviewScreen}
        options={{ title: t('questionnaireImport.review') }}
      />
    </Stack.Group>
  );
}
