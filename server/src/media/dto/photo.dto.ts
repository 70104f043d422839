import type { MediaRef, UploadedPhoto } from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';

export class UploadedPhotoDto implements UploadedPhoto {
  @ApiProperty() path!: string;
  @ApiProperty() width!: number;
  @ApiProperty() height!: number;
}

export class MediaRefDto extends UploadedPhotoDto implements MediaRef {
  @ApiProperty() isCollage!: boolean;
}
