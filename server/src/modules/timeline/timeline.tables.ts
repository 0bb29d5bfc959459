/** Identifies the report that a timeline belongs to. */
export type TimelineKey = { module: 'maintenance' | 'incidents'; recordId: string };

/** The columns that maintenance tickets and incidents share. */
export type ReportRow = {
  id: string;
  organizationId: string;
  reporterId: string;
  locationId: string | null;
  description: string;
  createdAt: Date;
  updatedAt: Date;
};

export type TimelineTables = {
  timelineEntries: TimelineKey & {
    id: string;
    organizationId: string;
    sortIndex: number;
    authorMemberId: string | null;
    status: string | null;
    assigneeMemberId: string | null;
    vendorId: string | null;
    comment: string | null;
    createdAt: Date;
  };
};
