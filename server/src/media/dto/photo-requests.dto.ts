import type { PhotoSize } from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { ChoiceField } from '../../http/fields';
import { PHOTO_SIZES } from '../photo-files';

export class PhotoUploadDto {
  @ApiProperty({ type: String, format: 'binary' }) file!: unknown;
}

export class PhotoQueryDto {
  @ChoiceField(PHOTO_SIZES, { optional: true }) size?: PhotoSize;
}
