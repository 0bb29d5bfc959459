export const members = {
  errors: {
    invite_code_invalid: 'This code is not correct, was already used or has expired.',
    already_member: 'You already belong to this organization, or have asked to join it.',
    last_administrator:
      '{{name}} needs an administrator. Give that role to another active member first.',
    member_email_taken: 'Someone with this e-mail is already a member or has an invitation.',
    member_not_joined: 'This person has not used their invitation yet.',
    member_already_joined: 'This person has already joined and now keeps their own details.',
    unit_repeated: 'Each {{term.unit}} can be added only once.',
  },
  notifications: {
    requested: { title: 'Request to join', body: '{{name}} is waiting for your approval.' },
    approved: { title: 'You are in', body: 'The administration approved your request.' },
  },
  audit: {
    invited: 'Invited {{subject}}',
    invitation_renewed: 'Gave {{subject}} a new invite code',
    invitation_cancelled: 'Cancelled the invitation of {{subject}}',
    approved: 'Approved {{subject}}',
    rejected: 'Rejected the request of {{subject}}',
    suspended: 'Suspended {{subject}}',
    reactivated: 'Reactivated {{subject}}',
    removed: 'Removed {{subject}}',
    left: 'Left the {{term.organization}}',
    role_changed: 'Changed the role of {{subject}}',
    unit_assigned: 'Linked {{subject}} to {{label}}',
    unit_unassigned: 'Recorded that {{subject}} left {{label}}',
    unit_sold: 'Recorded the sale of {{label}}',
    locations_changed: 'Changed the {{term.locations}} of {{subject}}',
    join_code_rotated: 'Created a new join code',
    join_code_disabled: 'Turned off the join code',
  },
};
