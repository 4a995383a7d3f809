import { translated } from '../translated';

export const clinic = translated({
  en: {
    title: 'Clinic',
    setupNotice: 'Before anyone can be enrolled, publish your terms and a pathway.',
    setUp: 'Set up the clinic',
    manage: 'Manage',
    staff: 'Staff',
    staffCaption: 'Invites, roles and hand-over',
    privacy: 'Privacy',
    deletions: 'Deletion requests',
    deletionsCaption: 'Accounts waiting to be erased',
    audit: 'Audit log',
    auditCaption: 'Who saw or changed a record',
  },
  es: {
    title: 'Centro',
    setupNotice: 'Antes de inscribir a nadie, publique sus condiciones y un programa.',
    setUp: 'Preparar el centro',
    manage: 'Gestión',
    staff: 'Personal',
    staffCaption: 'Invitaciones, funciones y traspasos',
    privacy: 'Privacidad',
    deletions: 'Solicitudes de eliminación',
    deletionsCaption: 'Cuentas pendientes de borrado',
    audit: 'Registro de auditoría',
    auditCaption: 'Quién vio o cambió un historial',
  },
});
