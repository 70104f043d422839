// How an outbox record gets from each stored format to the next.
import * as v from 'valibot';
import type { FormatStep } from '../storage/stored-format';

const Format1Addressee = v.nullable(
  v.object({
    residentId: v.string(),
    familyId: v.string(),
    name: v.string(),
    room: v.nullable(v.string()),
  }),
);

/** Format 1 called the recipient `addressee`. */
function recipientFromFormat1(addressee: unknown) {
  const stored = v.parse(Format1Addressee, addressee);
  if (!stored) return null;
  const { residentId: id, ...rest } = stored;
  return {
    id,
    ...rest,
    knownAs: null,
    status: 'active',
    photoConsent: 'family_only',
  };
}

const toFormat2: FormatStep = ({
  addressee,
  text,
  photos,
  resendOf,
  ...item
}) => ({
  ...item,
  messageId: item.id,
  recipient: recipientFromFormat1(addressee),
  content: { text, photos },
  position: item.status === 'draft_local' ? null : item.position,
  serverMessage: null,
  replaces: resendOf === null ? [] : [resendOf],
  originalMayHaveArrived: false,
  earlierReason: null,
  supersededRecord: resendOf ?? undefined,
});

const toFormat3: FormatStep = item => ({ ...item, copyOf: null });

export const ITEM_STEPS = [toFormat2, toFormat3];
