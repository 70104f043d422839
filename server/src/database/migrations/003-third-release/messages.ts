import type { MigrationPart } from '../part';

export const messages: MigrationPart = () => [];
