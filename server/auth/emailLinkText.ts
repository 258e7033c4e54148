import {EMAIL_LINK_LIFETIME_MINUTES} from '@tailspan/core/auth/auth';
import type {Language} from '../http/language.decorator';
import type {EmailLinkPurpose} from './emailLink.entity';

export interface EmailLinkText {
  titles: Record<EmailLinkPurpose, string>;
  instruction: string;
  validity: string;
  buttonLabel: string;
}

export const EMAIL_LINK_TEXT: Record<Language, EmailLinkText> = {
  en: {
    titles: {
      'sign-in': 'Sign in to Tailspan',
      'link-email': 'Add this email to your Tailspan account',
    },
    instruction: 'Open this link on the phone that has Tailspan.',
    validity: `It works once, for ${EMAIL_LINK_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore it.`,
    buttonLabel: 'Open Tailspan',
  },
  es: {
    titles: {
      'sign-in': 'Inicia sesión en Tailspan',
      'link-email': 'Añade este correo a tu cuenta de Tailspan',
    },
    instruction: 'Abre este enlace en el teléfono donde tienes Tailspan.',
    validity: `Sirve una sola vez, durante ${EMAIL_LINK_LIFETIME_MINUTES} minutos. Si no lo pediste, puedes ignorarlo.`,
    buttonLabel: 'Abrir Tailspan',
  },
};
