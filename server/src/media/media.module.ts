import { Module } from '@nestjs/common';
import { ServerConfig } from '../config/server-config';
import { MediaController } from './media.controller';
import { PhotoFiles } from './photo-files';
import { PhotoReadingService } from './photo-reading.service';
import { PhotoSizesService } from './photo-sizes.service';
import { PhotoStoreService } from './photo-store.service';
import { PhotoSweepService } from './photo-sweep.service';

@Module({
  controllers: [MediaController],
  providers: [
    PhotoStoreService,
    PhotoReadingService,
    PhotoSizesService,
    PhotoSweepService,
    {
      provide: PhotoFiles,
      inject: [ServerConfig],
      useFactory: ({ dataDir }: ServerConfig) => new PhotoFiles(dataDir),
    },
  ],
  exports: [PhotoFiles, PhotoSizesService, PhotoSweepService],
})
export class MediaModule {}
