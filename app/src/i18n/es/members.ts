import type { members as english } from '../en/members';

export const members: typeof english = {
  errors: {
    invite_code_invalid: 'Este código no es correcto, ya se usó o venció.',
    already_member: 'Ya perteneces a esta organización.',
  },
  notifications: {
    approved: { title: 'Ya estás dentro', body: 'La administración aprobó tu solicitud.' },
  },
};
