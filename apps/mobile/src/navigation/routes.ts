import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { TaskKey } from '@mendalong/shared/contracts/taskKey';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AuditLogParams } from '#features/privacy/auditLog/screens/AuditLogScreen.tsx';
import type { MeasureParams } from '#features/readings/progress/components/ProgressOverview.tsx';
import type { ExportRecordParams } from '#features/records/screens/ExportRecordScreen.tsx';
import type { PathwayRoutes } from './pathwayRoutes';

type OfPatient = { enrolmentId: string };

export type EntranceRoutes = {
  SignIn: undefined;
  SmsSignIn: undefined;
  ResetPassword: { identifier: string };
  InviteCode: undefined;
  Join: undefined;
  Consent: undefined;
  UpdateNeeded: undefined;
  NoSpace: undefined;
  Member: undefined;
  Staff: undefined;
};

/** Open to anyone who is signed in, with or without a space. */
export type AccountRoutes = {
  Profile: undefined;
  ChangePassword: undefined;
  AcceptedTerms: undefined;
  RecordViewers: undefined;
  ExportRecord: ExportRecordParams;
  RequestDeletion: undefined;
};

export type MemberTabRoutes = {
  Today: undefined;
  Library: undefined;
  Progress: undefined;
  Updates: undefined;
  Account: undefined;
};

export type MemberRoutes = {
  MemberTabs: NavigatorScreenParams<MemberTabRoutes>;
  TaskDetail: TaskKey;
  Assessment: { assessmentId: string };
  SomethingWrong: undefined;
  LibraryItem: { itemId: string; kind: LibraryItem['kind'] };
  Measure: MeasureParams;
  LogEntry: { type: MeasurementType };
  EditEntry: { type: MeasurementType; entryId: string };
  EntryHistory: { type: MeasurementType };
  Devices: undefined;
  AddDevice: undefined;
  TakeReading: { deviceId: string };
  WaitingReadings: { deviceId: string };
  UnsentEntries: undefined;
  CareCircle: undefined;
  WriteMessage: undefined;
  UpdateThread: { updateId: string };
  NotificationSettings: undefined;
};

export type StaffTabRoutes = {
  Dashboard: undefined;
  Results: undefined;
  Clinic: undefined;
  Account: undefined;
};

export type PatientRecordRoutes = {
  PatientPlan: OfPatient;
  PlanChange: OfPatient & {
    form: 'add' | 'amend' | 'hold' | 'stop' | 'redate' | 'undo' | 'options' | 'target';
    /** The task, the change or the target that the form is about. */
    itemId?: string;
  };
  PatientTasks: OfPatient;
  PatientAnswers: OfPatient;
  PatientCircle: OfPatient;
  PatientProgress: OfPatient;
  PatientMeasure: OfPatient & MeasureParams;
  PatientReadings: OfPatient & { type?: MeasurementType };
  PatientThresholds: OfPatient;
  PatientEducation: OfPatient;
  PatientPhotos: OfPatient;
  PatientUpdates: OfPatient;
  PatientThread: OfPatient & { updateId: string };
  AlertHistory: OfPatient & { alertIds?: string[] };
  ContactNotes: OfPatient;
};

export type StaffRoutes = PathwayRoutes & PatientRecordRoutes & OtherStaffRoutes;

type OtherStaffRoutes = {
  StaffTabs: NavigatorScreenParams<StaffTabRoutes>;
  EnrolPatient: { earlierEnrolmentId: string } | undefined;
  ImportRoster: undefined;
  PatientDetail: OfPatient;
  StartDate: OfPatient;
  CorrectDetails: OfPatient;
  Availability: undefined;
  StaffList: undefined;
  StaffMember: { staffId: string };
  InviteStaff: undefined;
  DeletionRequests: undefined;
  AuditSearch: undefined;
  AuditLog: AuditLogParams;
  Provider: undefined;
  ProviderDetails: undefined;
  OpeningHours: undefined;
  ProviderColor: undefined;
  ProviderTimeZone: undefined;
  ProviderCountry: undefined;
  TermsVersions: undefined;
  TermsVersion: { version: number };
  NewTerms: { replacesVersion: number };
};

// Types `useNavigation` in every feature, none of which may import from this folder.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends EntranceRoutes, AccountRoutes, MemberRoutes, StaffRoutes {}
  }
}
