import type { PhotoSize } from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { ChoiceField, KeyField } from '../../http/fields';
import { PHOTO_SIZES } from '../photo-files';

export class PhotoUploadDto {
  @ApiProperty({ type: String, format: 'binary' }) file!: unknown;
}

export class PhotoParamDto {
  @KeyField() path!: string;
}

export class PhotoQueryDto {
  @ChoiceField(PHOTO_SIZES, { optional: true }) size?: PhotoSize;
}
