import type { CareSetting } from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { TextOrNull } from '../../http/reply-fields';

export class CareSettingDto implements CareSetting {
  @ApiProperty() id!: string;
  @ApiProperty() name!: string;
  @TextOrNull() photoUrl!: string | null;
  @ApiProperty() description!: string;
  @ApiProperty() visitingHours!: string;
  @ApiProperty() familyContact!: string;
  @ApiProperty() contributorSeesCodes!: boolean;
}
