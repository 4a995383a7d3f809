import { translated } from '../translated';

export const account = translated({
  en: {
    title: 'Account',
    signOut: 'Sign out',
    unsentTitle_one: '1 entry has not reached your care team',
    unsentTitle_other: '{{count}} entries have not reached your care team',
    unsentBody: 'Signing out deletes what is unsent from this phone. Stay signed in to keep it.',
    signOutAnyway: 'Delete and sign out',
    staySignedIn: 'Stay signed in',
    noSpaceTitle: 'There is no care plan here now',
    noSpaceBody: 'A new one appears when you accept an invite.',
  },
  es: {
    title: 'Cuenta',
    signOut: 'Cerrar sesión',
    unsentTitle_one: '1 registro no ha llegado a su equipo',
    unsentTitle_other: '{{count}} registros no han llegado a su equipo',
    unsentBody:
      'Al cerrar sesión se borra de este teléfono lo no enviado. Mantenga la sesión para conservarlo.',
    signOutAnyway: 'Borrar y cerrar sesión',
    staySignedIn: 'Mantener la sesión',
    noSpaceTitle: 'Ahora no hay ningún plan de atención',
    noSpaceBody: 'Aparecerá uno nuevo cuando acepte una invitación.',
  },
});
