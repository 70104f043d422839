import { OneOf } from '../../http/reply-fields';

const STATUSES = ['ok', 'low_on_space', 'not_set_up'] as const;

export class LivenessDto {
  @OneOf(STATUSES) status!: (typeof STATUSES)[number];
}
