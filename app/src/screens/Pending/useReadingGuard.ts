import type { StaffMessage } from '@care/contract';
import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than reading a line. */
const SETTLE_TIME = 450;

type Versions = ReadonlyMap<string, number>;

/**
 * Keeps an administrator from approving what they have not read. When a card leaves, the next
 * slides under the finger; and a refresh can bring a colleague's edit into a card already read.
 */
export function useReadingGuard(
  messages: StaffMessage[] | undefined,
  userId: string,
) {
  const [seen, setSeen] = useState({
    messages,
    firstVersions: versionsOf(messages),
    shifts: 0,
  });
  const [settledShifts, setSettledShifts] = useState(0);

  if (seen.messages !== messages) {
    const hasShifted = seen.messages?.some(
      ({ id, version }, index) =>
        messages?.[index]?.id !== id || messages[index].version !== version,
    );
    setSeen({
      messages,
      firstVersions: new Map([...versionsOf(messages), ...seen.firstVersions]),
      shifts: seen.shifts + (hasShifted ? 1 : 0),
    });
  }

  useEffect(() => {
    const timer = setTimeout(() => setSettledShifts(seen.shifts), SETTLE_TIME);
    return () => clearTimeout(timer);
  }, [seen.shifts]);

  return {
    settling: settledShifts !== seen.shifts,
    changedByOther: ({ id, version, editedBy }: StaffMessage): boolean =>
      editedBy !== userId && version > (seen.firstVersions.get(id) ?? version),
  };
}

const versionsOf = (messages: StaffMessage[] = []): Versions =>
  new Map(messages.map(({ id, version }) => [id, version]));
