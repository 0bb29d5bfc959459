import type { PermissionKey } from '@gatefold/contract';

export type PhotosTables = {
  /** `module`, `recordId` and `entryId` are null until the photo is attached. */
  photos: {
    id: string;
    organizationId: string;
    uploaderMemberId: string;
    module: PermissionKey | null;
    /** The record that decides read access. */
    recordId: string | null;
    /** The row that shows the photo: the record, or a child row such as a comment. */
    entryId: string | null;
    sortIndex: number;
    createdAt: Date;
  };
};
