import { LIMITS } from '@care/contract';
import i18next from 'i18next';
import type { SkippedFile } from '../../../services/photos/intake';

const MOST_NAMES = 3;

const FIGURES = {
  max: LIMITS.photosPerMessage,
  megabytes: LIMITS.photoBytes / 1024 ** 2,
};

function listNames(skipped: SkippedFile[]): string {
  const names = skipped
    .slice(0, MOST_NAMES)
    .map(({ name }) => name)
    .join(', ');
  const count = skipped.length - MOST_NAMES;
  return count > 0 ? i18next.t('composer.andMore', { names, count }) : names;
}

/** One sentence for all the files that were not added, and below it a line for each fault. */
export function describeSkipped(skipped: SkippedFile[]): {
  text: string;
  details: string[];
} {
  const { t } = i18next;
  const count = skipped.length;
  const faults = [...new Set(skipped.map(({ fault }) => fault))];
  const reasonOf = (fault: SkippedFile['fault']) =>
    t(`composer.fault.${fault}`, FIGURES);

  const [fault] = faults;
  // Which files were over the limit can be seen from those that were added.
  if (fault && faults.length === 1 && (count === 1 || fault === 'too_many')) {
    const reason = reasonOf(fault);
    const name = listNames(skipped);
    return {
      text: t('composer.skipped', { count, name, reason }),
      details: [],
    };
  }
  return {
    text: t('composer.skippedSeveral', { number: count }),
    details: faults.map(fault => {
      const names = listNames(skipped.filter(one => one.fault === fault));
      return `${names}: ${reasonOf(fault)}.`;
    }),
  };
}
