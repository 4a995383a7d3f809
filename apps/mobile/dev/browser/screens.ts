import type {
  AccountRoutes,
  EntranceRoutes,
  MemberRoutes,
  MemberTabRoutes,
  StaffRoutes,
  StaffTabRoutes,
} from '../../src/navigation/routes';
import type { Who } from './cast';

type Routes = EntranceRoutes &
  AccountRoutes &
  MemberRoutes &
  MemberTabRoutes &
  StaffRoutes &
  StaffTabRoutes;
type NavigatorName = 'Member' | 'MemberTabs' | 'Staff' | 'StaffTabs';

export interface Way {
  who: Who;
  /** Words on the tabs and buttons to press, in order. */
  taps: string[];
  /** The title that shows we have arrived, where it differs from the last tap. */
  title?: string;
}

const logEntry = ['Progress', 'Log an entry'];
const devices = ['Account', 'Devices'];
const record = ['Patients', 'Margaret Okafor'];
const actions = [...record, 'Actions'];
const staff = ['Clinic', 'Staff'];
const provider = ['Clinic', 'Provider'];
const pathway = ['Clinic', 'Pathways', 'Knee replacement'];
const options = [...pathway, 'Options and targets'];
const languages = [...pathway, 'Languages'];
const stage = [...pathway, 'First week'];
const assessment = [...stage, 'Pain check'];

/** How to reach each screen. A route with no entry here fails `npm run typecheck`. */
export const screens: Record<Exclude<keyof Routes, NavigatorName>, Way> = {
  SignIn: { who: 'visitor', taps: [], title: 'SignIn' },
  SmsSignIn: { who: 'visitor', taps: ['Text me a code'], title: 'Sign in with a code' },
  ResetPassword: { who: 'visitor', taps: ['Forgot your password?'], title: 'Forgotten password' },
  InviteCode: { who: 'visitor', taps: ['I have an invite code'], title: 'Join' },
  Join: { who: 'invitee', taps: [], title: 'Join' },
  Consent: { who: 'newcomer', taps: [], title: 'Consent' },
  UpdateNeeded: { who: 'oldAppUser', taps: [], title: 'UpdateNeeded' },
  NoSpace: { who: 'formerCarer', taps: [], title: 'NoSpace' },
  UnsentEntries: { who: 'offlinePatient', taps: ['1 entry waiting'], title: 'Unsent entries' },

  Today: { who: 'patient', taps: ['Today'] },
  TaskDetail: { who: 'patient', taps: ['Today', 'Bend your knee'], title: 'Task' },
  Assessment: { who: 'patient', taps: ['Today', 'Pain check'] },
  SomethingWrong: { who: 'patient', taps: ['Today', 'Something’s wrong'] },
  Library: { who: 'patient', taps: ['Library'] },
  LibraryItem: { who: 'patient', taps: ['Library', 'Heel slides'], title: 'Video' },
  Progress: { who: 'patient', taps: ['Progress'] },
  Measure: { who: 'patient', taps: ['Progress', 'Steps'], title: 'Chart' },
  LogEntry: { who: 'patient', taps: logEntry },
  EditEntry: { who: 'patient', taps: [...logEntry, '1,200 steps'], title: 'Edit entry' },
  EntryHistory: { who: 'patient', taps: [...logEntry, 'See all entries'], title: 'History' },
  Updates: { who: 'patient', taps: ['Updates'] },
  WriteMessage: {
    who: 'patient',
    taps: ['Updates', 'Write to my care team'],
    title: 'New message',
  },
  UpdateThread: { who: 'patient', taps: ['Updates', 'Your X-ray'], title: 'Update' },
  Account: { who: 'patient', taps: ['Account'] },
  Profile: { who: 'patient', taps: ['Account', 'Walter Brandt'], title: 'Profile' },
  CareCircle: { who: 'patient', taps: ['Account', 'Care Circle'] },
  Devices: { who: 'patient', taps: devices },
  AddDevice: { who: 'patient', taps: [...devices, 'Add a device'] },
  TakeReading: { who: 'patient', taps: [...devices, 'Take a reading'] },
  WaitingReadings: { who: 'meterOwner', taps: ['Today', 'Say whose'], title: 'Waiting readings' },
  NotificationSettings: { who: 'patient', taps: ['Account', 'Notifications'] },
  ChangePassword: { who: 'patient', taps: ['Account', 'Change password'] },
  RecordViewers: {
    who: 'patient',
    taps: ['Account', 'Who has viewed'],
    title: 'Who has viewed it',
  },
  AcceptedTerms: { who: 'patient', taps: ['Account', 'Terms you accepted'] },
  RequestDeletion: { who: 'patient', taps: ['Account', 'data deletion'], title: 'Delete my data' },

  Dashboard: { who: 'nurse', taps: ['Patients'] },
  EnrolPatient: { who: 'nurse', taps: ['Patients', 'Enrol'], title: 'Enrol patient' },
  ImportRoster: { who: 'nurse', taps: ['Patients', 'Enrol', 'Import a list'] },
  PatientDetail: { who: 'nurse', taps: record },
  PatientProgress: { who: 'nurse', taps: [...record, 'Progress charts'] },
  PatientMeasure: {
    who: 'nurse',
    taps: [...record, 'Progress charts', 'Pain check'],
    title: 'Chart',
  },
  PatientReadings: { who: 'nurse', taps: [...record, 'Readings'] },
  PatientEducation: { who: 'nurse', taps: [...record, 'Information'] },
  PatientPlan: { who: 'nurse', taps: [...record, 'Plan'] },
  PlanChange: { who: 'nurse', taps: [...record, 'Plan', 'Add a task'] },
  PatientTasks: { who: 'nurse', taps: [...record, 'Tasks'] },
  PatientAnswers: { who: 'nurse', taps: [...record, 'Answers'] },
  PatientUpdates: { who: 'nurse', taps: [...record, 'Updates'] },
  PatientPhotos: { who: 'nurse', taps: [...record, 'Photos'] },
  PatientThread: { who: 'nurse', taps: [...record, 'Updates', 'Your X-ray'], title: 'Message' },
  ContactNotes: { who: 'nurse', taps: [...record, 'Contact notes'] },
  AlertHistory: { who: 'nurse', taps: [...record, 'Alert history'] },
  PatientThresholds: { who: 'nurse', taps: [...record, 'Alert thresholds'] },
  PatientCircle: { who: 'nurse', taps: [...record, 'Care Circle'] },
  ExportRecord: { who: 'nurse', taps: [...record, 'Summary and export'] },
  StartDate: { who: 'nurse', taps: [...actions, 'Change start date'] },
  CorrectDetails: { who: 'nurse', taps: [...actions, 'Correct details'] },
  Results: { who: 'admin', taps: ['Results'] },
  Availability: { who: 'nurse', taps: ['Account', 'Availability'] },

  Clinic: { who: 'admin', taps: ['Clinic'] },
  StaffList: { who: 'admin', taps: staff },
  StaffMember: { who: 'admin', taps: [...staff, 'Nora Lindqvist'], title: 'Member of staff' },
  InviteStaff: { who: 'admin', taps: [...staff, 'Invite staff'] },
  DeletionRequests: { who: 'admin', taps: ['Clinic', 'Deletion requests'] },
  AuditSearch: { who: 'admin', taps: ['Clinic', 'Audit log'] },
  AuditLog: { who: 'admin', taps: ['Clinic', 'Audit log', 'Margaret Okafor'] },
  Provider: { who: 'admin', taps: provider },
  ProviderDetails: { who: 'admin', taps: [...provider, 'Name, phones and hours'] },
  OpeningHours: { who: 'admin', taps: [...provider, 'Opening hours'] },
  ProviderColor: { who: 'admin', taps: [...provider, 'Colour'] },
  ProviderTimeZone: { who: 'admin', taps: [...provider, 'Time zone'] },
  ProviderCountry: { who: 'admin', taps: [...provider, 'Country'] },
  TermsVersions: { who: 'admin', taps: [...provider, 'Terms'] },
  TermsVersion: { who: 'admin', taps: [...provider, 'Terms', 'Version 1'] },
  NewTerms: { who: 'admin', taps: [...provider, 'Terms', 'Write a new'], title: 'New version' },

  Pathways: { who: 'admin', taps: ['Clinic', 'Pathways'] },
  NewPathway: { who: 'admin', taps: ['Clinic', 'Pathways', 'New pathway'] },
  PathwayEditor: { who: 'admin', taps: pathway, title: 'Pathway Editor' },
  PathwayNameForm: { who: 'admin', taps: [...pathway, 'Rename'] },
  PathwayRules: { who: 'admin', taps: [...pathway, 'Alert rules'] },
  RuleForm: { who: 'admin', taps: [...pathway, 'Alert rules', 'your pain'], title: 'Alert rule' },
  PathwayOptions: { who: 'admin', taps: options },
  PatientOptionForm: { who: 'admin', taps: [...options, 'Add an option'], title: 'Option' },
  TargetForm: { who: 'admin', taps: [...options, 'Add a target'], title: 'Target' },
  KeyMeasures: { who: 'admin', taps: [...pathway, 'Key measures'] },
  KeyMeasureForm: {
    who: 'admin',
    taps: [...pathway, 'Key measures', 'Add a key measure'],
    title: 'Key measure',
  },
  PathwayLanguages: { who: 'admin', taps: languages },
  TranslationForm: { who: 'admin', taps: [...languages, 'Getting ready'], title: 'Translation' },
  TranslationReview: {
    who: 'admin',
    taps: [...languages, 'Read a translated file'],
    title: 'Review the translations',
  },
  PathwayPreview: { who: 'admin', taps: [...pathway, 'Preview a day'] },
  PathwayPublish: { who: 'admin', taps: [...pathway, 'Review and publish'] },
  PathwayStage: { who: 'admin', taps: stage, title: 'Stage' },
  StageForm: { who: 'admin', taps: [...stage, 'First week'], title: 'Stage' },
  TaskTemplateForm: { who: 'admin', taps: [...stage, 'Ankle pumps'], title: 'Task' },
  ArticleForm: { who: 'admin', taps: [...stage, 'Your first days'], title: 'Article' },
  VideoForm: { who: 'admin', taps: [...stage, 'Add a video'], title: 'Video' },
  ImportReview: { who: 'admin', taps: [...stage, 'Import a FHIR'], title: 'Review the import' },
  PathwayAssessment: { who: 'admin', taps: assessment, title: 'Assessment' },
  AssessmentForm: { who: 'admin', taps: [...assessment, 'Pain check'], title: 'Assessment' },
  QuestionForm: { who: 'admin', taps: [...assessment, 'Add a question'], title: 'Question' },
  ConversionForm: { who: 'admin', taps: [...assessment, 'Conversion table'] },
  TotalForm: { who: 'admin', taps: [...assessment, 'Total'] },
  ScaleForm: { who: 'admin', taps: [...assessment, 'Add a scale'], title: 'Scale' },
  AssessmentTrial: { who: 'admin', taps: [...assessment, 'Try it out'] },
};

/** One sheet for each kind of control that sheets hold. */
export const sheets: Way[] = [
  { who: 'patient', taps: ['Library', 'Downloads'] },
  { who: 'nurse', taps: actions },
  { who: 'nurse', taps: [...record, 'Details'] },
  { who: 'nurse', taps: [...record, 'Add a contact note'], title: 'Contact note' },
  { who: 'nurse', taps: [...actions, 'Discharge'], title: 'Discharge Margaret Okafor?' },
  { who: 'nurse', taps: [...actions, 'Record a readmission'] },
  { who: 'patient', taps: ['Today', 'Help'], title: 'Get help' },
  { who: 'patient', taps: ['Today', 'See journey'], title: 'The journey' },
  { who: 'patient', taps: ['Account', 'Care Circle', 'Invite someone'] },
  { who: 'nurse', taps: [...record, 'Resolve'], title: 'Resolve alert' },
  { who: 'nurse', taps: [...actions, 'Move stage'] },
  { who: 'admin', taps: [...pathway, 'Retire this pathway'] },
];
