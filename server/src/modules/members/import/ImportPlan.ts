import {
  foldText,
  hasPermission,
  type ImportError,
  type ImportRow,
  type Role,
} from '@gatefold/contract';
import type { MemberContext } from '../../../context';
import { createId } from '../../../utils/ids';
import type { NewUnitLink } from '../memberLinks.repository';
import { canManageMember } from '../memberRules';
import type { ImportUnit } from './matchUnits';
import { createCellError, type Entry } from './parseEntry';
import { createImportKey, type Person, type PersonIndex } from './PersonIndex';

/** "1,102" is either a label or the unit 1102 in a spreadsheet's number format. */
const FORMATTED_NUMBER_PATTERN = /^(\d{1,3}([ ,.'’]\d{3})+|\d+[.,]00|\d([.,]\d+)?e\+\d+)$/i;

type Directory = {
  persons: PersonIndex;
  unitsByLabel: Map<string, ImportUnit>;
  /** Units with a tenant, whose owners are therefore not occupants. */
  rentedUnitIds: Set<string | undefined>;
};

export type PlannedRow = {
  entry: Entry;
  action: ImportRow['action'];
  unit?: ImportUnit;
  person?: Person;
};

const isResidentRole = (role: Role | undefined): boolean =>
  role?.key === 'owner' || role?.key === 'resident';

/** A new person who is a resident in one row and an owner in another gets the owner role. */
function isPromotionToOwner(person: Person, entry: Entry): boolean {
  return person.row !== undefined && person.role?.key === 'resident' && entry.role.key === 'owner';
}

/** Collects what an import creates. It only adds: stored roles, names and links stay as they are. */
export class ImportPlan {
  readonly rows: PlannedRow[] = [];
  readonly errors: ImportError[] = [];
  readonly newUnits = new Set<ImportUnit>();
  readonly newPersons: Person[] = [];
  readonly newLinks: Omit<NewUnitLink, 'startDate'>[] = [];
  /** Stored invitations that receive their first e-mail address. */
  readonly addressedPersons: Person[] = [];

  constructor(
    private readonly context: MemberContext,
    private readonly directory: Directory,
  ) {}

  addEntry(entry: Entry): void {
    const { persons, unitsByLabel } = this.directory;
    const unit = entry.unitLabel ? unitsByLabel.get(entry.unitLabel) : undefined;
    const knownPerson = persons.findPerson(entry, unit?.id);
    const action = this.selectAction(entry, unit, knownPerson);
    const plannedRow = { entry, action, unit, person: knownPerson };
    const error = this.findConflict(plannedRow) ?? this.findRefusal(plannedRow);
    if (error) {
      this.errors.push(error);
      return;
    }

    if (unit?.isNew) this.newUnits.add(unit);
    const person = action === 'invite' ? this.addPerson(entry, unit) : knownPerson;
    if (person) {
      this.mergeDetails(person, plannedRow);
      if (unit && !person.linksByUnitId.has(unit.id)) this.addLink(person, unit.id, entry);
      persons.addPerson(person, [unit?.id]);
    }
    this.rows.push({ ...plannedRow, person });
  }

  private selectAction(
    entry: Entry,
    unit: ImportUnit | undefined,
    person: Person | undefined,
  ): ImportRow['action'] {
    if (!entry.fullName && !entry.email)
      return unit?.isNew && !this.newUnits.has(unit) ? 'create_unit' : 'none';
    if (!person) return 'invite';
    if (entry.email && !person.email) return 'add_email';
    return unit && !person.linksByUnitId.has(unit.id) ? 'add_unit' : 'none';
  }

  /** A row that contradicts an earlier row about the same person. */
  private findConflict({ entry, unit, person }: PlannedRow): ImportError | undefined {
    const link = unit && person?.linksByUnitId.get(unit.id);
    if (person?.row) {
      const params = { otherRow: person.row };
      if (
        entry.fullName &&
        person.fullName &&
        foldText(entry.fullName) !== foldText(person.fullName)
      )
        return createCellError(entry, 'email', 'import_email_shared', params);
      // Someone can own one unit and rent another.
      const isRoleCompatible =
        entry.role === person.role || (isResidentRole(entry.role) && isResidentRole(person.role));
      if (entry.cells.role && !isRoleCompatible)
        return createCellError(entry, 'role', 'import_rows_conflict', params);
    }
    return link?.row && entry.relation && entry.relation !== link.relation
      ? createCellError(entry, 'relation', 'import_rows_conflict', { otherRow: link.row })
      : undefined;
  }

  private findRefusal({ entry, action, unit, person }: PlannedRow): ImportError | undefined {
    const { context } = this;
    const grantsRole = action === 'invite' || (person && isPromotionToOwner(person, entry));
    if (grantsRole && !canManageMember(context, 'invited', entry.role))
      return createCellError(entry, 'role', 'permission_denied');
    if (action === 'none') return undefined;
    if (unit?.archivedAt) return createCellError(entry, 'unit', 'import_unit_archived');
    if (unit?.isNew && FORMATTED_NUMBER_PATTERN.test(unit.label))
      return createCellError(entry, 'unit', 'import_unit_ambiguous');
    if (unit?.isNew && !hasPermission(context.member, 'organization:write'))
      return createCellError(entry, 'unit', 'import_unit_missing');
    return person && !canManageMember(context, person.status, person.role)
      ? createCellError(entry, 'name', 'permission_denied')
      : undefined;
  }

  private addPerson(entry: Entry, unit: ImportUnit | undefined): Person {
    const { row, fullName, email, phone, role } = entry;
    const importKey = createImportKey(entry, unit?.id);
    const person: Person = {
      id: createId(),
      row,
      status: 'invited',
      fullName,
      email,
      phone,
      role,
      importKey,
      linksByUnitId: new Map(),
    };
    this.newPersons.push(person);
    return person;
  }

  private mergeDetails(person: Person, { entry, action }: PlannedRow): void {
    person.email ??= entry.email;
    if (person.row) {
      person.fullName ??= entry.fullName;
      person.phone ??= entry.phone;
      if (isPromotionToOwner(person, entry)) person.role = entry.role;
    } else if (action === 'add_email') {
      this.addressedPersons.push(person);
    }
  }

  private addLink(person: Person, unitId: string, { row, relation = 'tenant' }: Entry): void {
    const link = {
      relation,
      isOccupant: relation !== 'owner' || !this.directory.rentedUnitIds.has(unitId),
    };
    person.linksByUnitId.set(unitId, { ...link, row });
    this.newLinks.push({ ...link, memberId: person.id, unitId });
  }
}
