import type {Language} from '../../http/language.decorator';

export interface Notice {
  subject: string;
  text: string;
}

interface MethodsNoticeText {
  subject: string;
  addedLabel: string;
  removedLabel: string;
  advice: string;
}

const METHODS_NOTICE_TEXT: Record<Language, MethodsNoticeText> = {
  en: {
    subject: 'Your Tailspan sign-in methods changed',
    addedLabel: 'Added to your account',
    removedLabel: 'Removed from your account',
    advice:
      'If this was you, there is nothing to do. If not, open Settings in Tailspan, remove any sign-in method that isn’t yours, and choose “Sign out everywhere”. If you can’t sign in, reply to this email.',
  },
  es: {
    subject: 'Cambiaron tus métodos de acceso a Tailspan',
    addedLabel: 'Se añadió a tu cuenta',
    removedLabel: 'Se quitó de tu cuenta',
    advice:
      'Si fuiste tú, no tienes que hacer nada. Si no, abre Ajustes en Tailspan, quita los métodos de acceso que no sean tuyos y cierra la sesión en todos los teléfonos. Si no puedes entrar, responde a este correo.',
  },
};

export const DELETION_NOTICES: Record<Language, Notice> = {
  en: {
    subject: 'Your Tailspan account was deleted',
    text: 'Your account was deleted, with its catches, pictures, trips, posts and contest entries. This is the last email that we will send you about it.',
  },
  es: {
    subject: 'Se eliminó tu cuenta de Tailspan',
    text: 'Se eliminó tu cuenta, con sus capturas, fotos, salidas, publicaciones y participaciones en torneos. Este es el último correo que te enviaremos sobre ella.',
  },
};

export const createMethodsNotice = (
  language: Language,
  addedMethods: string[],
  removedMethods: string[],
): Notice => {
  const {subject, addedLabel, removedLabel, advice} =
    METHODS_NOTICE_TEXT[language];
  const paragraphs = [
    ...addedMethods.map(method => `${addedLabel}: ${method}`),
    ...removedMethods.map(method => `${removedLabel}: ${method}`),
    advice,
  ];
  return {subject, text: paragraphs.join('\n\n')};
};
