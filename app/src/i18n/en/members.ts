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
    import_too_many_rows: 'Paste at most {{maximum}} rows at a time.',
    import_encoding_invalid:
      'This text cannot be read. Save the file as “CSV UTF-8” and try again.',
    import_header_missing:
      'The row of column titles is missing. Copy it too: unit, name, email, phone, role, relation.',
    import_column_repeated:
      'The column “{{title}}” means the same as an earlier one. Rename or remove one of them.',
    import_quotes_invalid: 'A quotation mark is not closed or is out of place.',
    import_extra_cells:
      'This row has more cells than there are titles. Put text that contains a comma in quotation marks.',
    import_role_unknown: 'There is no role with this name.',
    import_relation_unknown: 'Write owner, tenant or household.',
    import_email_shared:
      'Row {{otherRow}} gives this e-mail to someone else. Leave it empty for one of them.',
    import_rows_conflict: 'Row {{otherRow}} says something else about the same person.',
    import_number_formatted:
      'The spreadsheet changed this number. Format the column as text and copy it again.',
    import_unit_ambiguous:
      'This looks like a formatted number. Format the column as text or, if it is right, create the {{term.unit}} first.',
    import_unit_archived: 'This {{term.unit}} is archived. Restore it first.',
    import_unit_missing: 'This {{term.unit}} does not exist, and your role cannot create it.',
  },
  notifications: {
    deletion_requested: {
      title: 'Data deletion request',
      body: '{{name}} asked to delete their data. It is due on {{dueAt}}.',
    },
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
    imported_one: 'Imported {{count}} row from a spreadsheet',
    imported_other: 'Imported {{count}} rows from a spreadsheet',
    deletion_requested: 'Asked to delete their data',
    deletion_withdrawn: 'Withdrew their deletion request',
    deletion_completed: 'Completed a deletion request',
    join_code_disabled: 'Turned off the join code',
  },
};
