import type { MigrationPart } from '../part';

export const storage: MigrationPart = () => [];
