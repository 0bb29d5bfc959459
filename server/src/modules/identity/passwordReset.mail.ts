import type { Language } from '@gatefold/contract';
import type { Mail } from '../../gateways/types';

export const resetMailTemplates: Record<
  Language,
  (code: string, minutes: number) => Omit<Mail, 'to'>
> = {
  en: (code, minutes) => ({
    subject: 'Your Gatefold password reset code',
    text: [
      'Enter this code in Gatefold to choose a new password:',
      code,
      `It works once, for ${minutes} minutes. If you did not ask for it, you can ignore this message.`,
    ].join('\n\n'),
  }),
  es: (code, minutes) => ({
    subject: 'Tu código para cambiar la contraseña de Gatefold',
    text: [
      'Escribe este código en Gatefold para elegir una contraseña nueva:',
      code,
      `Sirve una sola vez, durante ${minutes} minutos. Si no lo pediste, puedes ignorar este mensaje.`,
    ].join('\n\n'),
  }),
};
