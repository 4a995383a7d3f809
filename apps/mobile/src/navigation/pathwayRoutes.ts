import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type {
  Assessment,
  ContentItem,
  Stage,
  Target,
  TaskTemplate,
} from '@mendalong/shared/contracts/pathways';
import type { PatientOption } from '@mendalong/shared/contracts/patientOptions';
import type { Question, Questionnaire, Subscale } from '@mendalong/shared/contracts/questions';
import type { Translation } from '@mendalong/shared/contracts/translations';
import type { QuestionnaireImport } from '@mendalong/shared/questionnaireImport/importQuestionnaire';
import type { PathwayText } from '@mendalong/shared/rules/translations';
import type { FileRow } from '@mendalong/shared/translationFile/table';

type OfPathway = { pathwayId: string };

/** A form carries the draft that it was opened on, so a refresh never changes what it saves over. */
export type PathwayRoutes = {
  Pathways: undefined;
  NewPathway: { copyOf?: Draft };
  PathwayEditor: OfPathway;
  PathwayStage: OfPathway & { stageId: string };
  PathwayAssessment: OfPathway & { assessmentId: string };
  PathwayRules: OfPathway;
  PathwayOptions: OfPathway;
  KeyMeasures: OfPathway;
  PathwayLanguages: OfPathway;
  TranslationForm: { draft: Draft; text: PathwayText };
  TranslationReview: OfPathway & { rows: FileRow[] };
  PathwayPreview: OfPathway;
  PathwayPublish: OfPathway;
  PathwayNameForm: { draft: Draft };
  StageForm: { draft: Draft; stage: Stage };
  TaskTemplateForm: { draft: Draft; task: TaskTemplate };
  PatientOptionForm: { draft: Draft; option: PatientOption };
  TargetForm: { draft: Draft; target: Target };
  KeyMeasureForm: { draft: Draft; measureId: string };
  ArticleForm: { draft: Draft; item: ContentItem };
  VideoForm: { draft: Draft; item: ContentItem };
  AssessmentForm: { draft: Draft; assessment: Assessment; translations?: Translation[] };
  ImportReview: { draft: Draft; result: QuestionnaireImport };
  QuestionForm: { draft: Draft; assessment: Assessment; question: Question };
  ConversionForm: { draft: Draft; assessment: Assessment };
  TotalForm: { draft: Draft; assessment: Assessment };
  ScaleForm: { draft: Draft; assessment: Assessment; scale: Subscale };
  RuleForm: { draft: Draft; rule: AlertRule };
  AssessmentTrial: { draft: Draft; assessment: Questionnaire & { assessmentId: string } };
};
