// The stand-in's fictional people, by id.
import { recipientOf } from '@care/contract';
import * as fixtures from '../../../server/test/support/fixtures';

export const { PASSWORD, SETTINGS } = fixtures;

const byId = people =>
  Object.fromEntries(Object.values(people).map(one => [one.id, one]));

export const STAFF = byId(fixtures.STAFF);
const RESIDENTS = byId(fixtures.RESIDENTS);

export const emailOf = (userId: string) => STAFF[userId].email;
export const familyOf = (residentId: string) => RESIDENTS[residentId].familyId;

/** What a draft is for. `to` is a resident, or a setting for a message to all. */
export function targetFor(to: string) {
  const resident = RESIDENTS[to];
  const settingId = resident?.settingId ?? to;
  const recipient = resident && recipientOf(resident, resident.familyId);
  return {
    settingId,
    settingName: SETTINGS[settingId].name,
    recipient: recipient ?? null,
  };
}
