import { OneOf } from '../../http/reply-fields';

export class LivenessDto {
  @OneOf(['ok']) status!: 'ok';
}
