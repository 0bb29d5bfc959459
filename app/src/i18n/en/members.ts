export const members = {
  errors: {
    invite_code_invalid: 'This code is not correct, was already used or has expired.',
    already_member: 'You already belong to this organization.',
  },
  notifications: {
    approved: { title: 'You are in', body: 'The administration approved your request.' },
  },
};
