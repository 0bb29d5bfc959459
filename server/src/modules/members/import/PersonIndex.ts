import { foldText, type MemberStatus, type Role, type UnitRelation } from '@gatefold/contract';
import { hashSecret } from '../../../utils/secrets';

type Identity = { fullName: string | null; email: string | null; phone: string | null };

/** `row` is absent for what is already stored. */
type PersonLink = { relation: UnitRelation; isOccupant: boolean; row?: number };

/** A stored member, or a person whom `row` invites. */
export type Person = Identity & {
  id: string;
  row?: number;
  status: MemberStatus;
  role: Role | undefined;
  importKey: string | null;
  linksByUnitId: Map<string, PersonLink>;
};

/** From the most to the least specific. A name alone never joins the rows of different units. */
function listIdentityKeys({ fullName, email, phone }: Identity, unitId = ''): string[] {
  const name = fullName && foldText(fullName);
  return [email, name && phone && `${name}\n${phone}`, name && `${name}\n${unitId}`].flatMap(
    key => key || [],
  );
}

export function createImportKey(identity: Identity, unitId: string | undefined): string {
  return hashSecret(listIdentityKeys(identity, unitId)[0] ?? '');
}

const isCompatible = (first: string | null, second: string | null): boolean =>
  !first || !second || first === second;

/** Finds a person by e-mail address, else by name and phone, else by name and unit. */
export class PersonIndex {
  private readonly personsByKey = new Map<string, Person>();
  private readonly personsByImportKey = new Map<string, Person>();

  addPerson(person: Person, unitIds: readonly (string | undefined)[]): void {
    if (person.importKey) this.personsByImportKey.set(person.importKey, person);
    for (const unitId of unitIds.length > 0 ? unitIds : [undefined]) {
      for (const key of listIdentityKeys(person, unitId)) this.personsByKey.set(key, person);
    }
  }

  findPerson(identity: Identity, unitId: string | undefined): Person | undefined {
    const [primaryKey = '', ...otherKeys] = listIdentityKeys(identity, unitId);
    return (
      this.personsByImportKey.get(createImportKey(identity, unitId)) ??
      this.personsByKey.get(primaryKey) ??
      otherKeys
        .flatMap(key => this.personsByKey.get(key) ?? [])
        .find(
          person =>
            isCompatible(person.email, identity.email) &&
            isCompatible(person.phone, identity.phone),
        )
    );
  }
}
