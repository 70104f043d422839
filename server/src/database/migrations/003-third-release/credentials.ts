import type { MigrationPart } from '../part';

export const credentials: MigrationPart = () => [];
