import * as z from 'zod';
import { normalizeCode } from '../core/codes';
import { pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  booleanQuerySchema,
  clientIdShape,
  createIssue,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
  searchSchema,
} from '../core/schemas';
import { roleSchema } from '../organization/role.schemas';

export const INVITE_CODE_LENGTH = 10;
export const INVITE_LIFETIME_DAYS = 14;
export const APPROVAL_BATCH_LIMIT = 200;

export const MEMBER_STATUSES = ['pending', 'active', 'invited', 'suspended'] as const;
export const memberStatusSchema = z.enum(MEMBER_STATUSES);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

export const UNIT_RELATIONS = ['owner', 'tenant', 'household'] as const;
export type UnitRelation = (typeof UNIT_RELATIONS)[number];

const unitAssignmentSchema = z.object({
  unitId: idSchema,
  relation: z.enum(UNIT_RELATIONS),
  /** False for an owner who lets the unit. Default: the stored value, or true. */
  isOccupant: z.boolean().optional(),
  /** Default: the stored value, or today in the organization's time zone. */
  startDate: dateSchema.optional(),
});
export type UnitAssignment = z.output<typeof unitAssignmentSchema>;

const memberFieldsSchema = z.object({
  roleId: idSchema,
  fullName: allowBlank(nameSchema),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  units: z
    .array(unitAssignmentSchema)
    .max(1000)
    .refine(
      units => new Set(units.map(unit => unit.unitId)).size === units.length,
      createIssue('unit_repeated', 'must not repeat a unitId'),
    )
    .optional(),
  locationIds: z
    .array(idSchema)
    .max(200)
    .overwrite(ids => [...new Set(ids)])
    .optional(),
});

export const inviteMemberSchema = memberFieldsSchema.extend(clientIdShape);

/** `fullName`, `email` and `phone` can change only until the person joins. */
export const updateMemberSchema = memberFieldsSchema
  .extend({ status: z.enum(['active', 'suspended']) })
  .partial();

export const approveMembersSchema = z.object({
  memberIds: z.array(idSchema).min(1).max(APPROVAL_BATCH_LIMIT),
});

export const unitSaleSchema = z.object({ unitId: idSchema, buyerMemberId: idSchema.nullish() });

export const joinOrganizationSchema = z.object({
  /** Identifies the request. An invited member keeps the id of the invitation. */
  ...clientIdShape,
  /** A personal invite code, or the organization's join code. */
  inviteCode: createTextSchema(32).overwrite(normalizeCode),
  note: allowBlank(createTextSchema(200)),
});

export const memberQuerySchema = pageQuerySchema.extend({
  status: memberStatusSchema.optional(),
  roleId: idSchema.optional(),
  hasEmail: booleanQuerySchema.optional(),
  search: searchSchema,
});

export const memberUnitSchema = z.object({
  unitId: idSchema,
  label: z.string(),
  relation: z.enum(UNIT_RELATIONS),
  isOccupant: z.boolean(),
  startDate: dateSchema,
});
export type MemberUnit = z.infer<typeof memberUnitSchema>;

export const memberLocationSchema = z.object({ locationId: idSchema, name: z.string() });
export type MemberLocation = z.infer<typeof memberLocationSchema>;

export const memberSummarySchema = z.object({
  id: idSchema,
  organizationId: idSchema,
  userId: idSchema.nullable(),
  roleId: idSchema.nullable(),
  status: memberStatusSchema,
  fullName: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

export const memberSchema = memberSummarySchema.extend({
  role: roleSchema.pick({ key: true, name: true }).nullable(),
  units: z.array(memberUnitSchema),
  locations: z.array(memberLocationSchema),
  /** What the person wrote when they asked to join, until they are approved. */
  joinNote: z.string().nullable(),
  /** Whether the caller may change this member. */
  isManageable: z.boolean(),
  /** Null, as is `inviteUrl`, unless the caller could have issued this invitation. */
  inviteCode: z.string().nullable(),
  inviteUrl: z.string().nullable(),
  inviteExpiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Member = z.input<typeof memberSchema>;
export type MemberRecord = z.output<typeof memberSchema>;

export const memberCountsSchema = z.object({
  pending: z.int(),
  active: z.int(),
  invited: z.int(),
  suspended: z.int(),
  /** 0 without `members:admin`. */
  deletionRequests: z.int(),
});

/** Both fields are null while the join code is disabled. */
export const joinCodeSchema = z.object({ code: z.string().nullable(), url: z.string().nullable() });
