import { PHOTO_SIZES, type PhotoSize } from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { ChoiceField } from '../../http/fields';

export class PhotoUploadDto {
  @ApiProperty({ type: String, format: 'binary' }) file!: unknown;
}

export class PhotoQueryDto {
  @ChoiceField(PHOTO_SIZES, { optional: true }) size?: PhotoSize;
}
