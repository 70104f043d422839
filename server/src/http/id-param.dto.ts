import { KeyField } from './fields';

export class IdParamDto {
  @KeyField() id!: string;
}
