import { useResidents } from '../queries/residents';
import { isConsentUnrecorded } from '../services/residents/roster';

/** Whether this home has recorded nobody's photo consent. False while its roster is not known. */
export const useIsConsentUnrecorded = (settingId: string): boolean =>
  isConsentUnrecorded(useResidents(settingId));
