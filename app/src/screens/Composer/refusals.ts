import { LIMITS } from '@care/contract';
import i18next from 'i18next';
import type { FileFault } from '../../services/photos/prepare';

export interface Refusal {
  name: string;
  fault: FileFault | 'too_many' | 'not_kept';
}

const MOST_NAMES = 3;

const FIGURES = {
  max: LIMITS.photosPerMessage,
  megabytes: LIMITS.photoBytes / 1024 ** 2,
};

function listNames(refusals: Refusal[]): string {
  const names = refusals
    .slice(0, MOST_NAMES)
    .map(({ name }) => name)
    .join(', ');
  const count = refusals.length - MOST_NAMES;
  return count > 0 ? i18next.t('composer.andMore', { names, count }) : names;
}

/** One sentence for all the files that were not added, and below it a line for each fault. */
export function describeRefusals(refusals: Refusal[]): {
  text: string;
  details: string[];
} {
  const { t } = i18next;
  const count = refusals.length;
  const faults = [...new Set(refusals.map(({ fault }) => fault))];
  const reasonOf = (fault: Refusal['fault']) =>
    t(`composer.fault.${fault}`, FIGURES);

  const [fault] = faults;
  // Which files were over the limit can be seen from those that were added.
  if (fault && faults.length === 1 && (count === 1 || fault === 'too_many')) {
    const reason = reasonOf(fault);
    const name = listNames(refusals);
    return {
      text: t('composer.refused', { count, name, reason }),
      details: [],
    };
  }
  return {
    text: t('composer.refusedSeveral', { number: count }),
    details: faults.map(fault => {
      const names = listNames(refusals.filter(one => one.fault === fault));
      return `${names}: ${reasonOf(fault)}.`;
    }),
  };
}
