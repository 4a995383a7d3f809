import { translated } from '../translated';

export const clinic = translated({
  en: {
    title: 'Clinic',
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
