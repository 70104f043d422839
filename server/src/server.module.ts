import { Module, type DynamicModule } from '@nestjs/common';
import { AccessModule } from './access/access.module';
import { CareSettingsModule } from './care-settings/care-settings.module';
import { BackgroundWork } from './common/background-work';
import { ServerConfig } from './config/server-config';
import { Database } from './database/database';
import { FamilyFeedModule } from './family-feed/family-feed.module';
import { HealthModule } from './health/health.module';
import { HousekeepingModule } from './housekeeping/housekeeping.module';
import { ServerLog } from './logging/server-log';
import { MediaModule } from './media/media.module';
import { StaffMessagesModule } from './messages/messages.module';
import { RemindersModule } from './reminders/reminders.module';
import { ResidentsModule } from './residents/residents.module';
import { SignInModule } from './sign-in/sign-in.module';
import { StaffModule } from './staff/staff.module';
import { WallsModule } from './walls/walls.module';

/** What a server is handed, and every module may inject. */
export interface ServerDependencies {
  config: ServerConfig;
  database: Database;
  log: ServerLog;
}

@Module({
  // Express tries routes in this order, so the busiest come first.
  imports: [
    WallsModule,
    StaffMessagesModule,
    MediaModule,
    StaffModule,
    ResidentsModule,
    CareSettingsModule,
    SignInModule,
    FamilyFeedModule,
    HealthModule,
    AccessModule,
    HousekeepingModule,
    RemindersModule,
  ],
})
export class ServerModule {
  static within({ config, database, log }: ServerDependencies): DynamicModule {
    return {
      module: ServerModule,
      global: true,
      providers: [
        { provide: ServerConfig, useValue: config },
        { provide: Database, useValue: database },
        { provide: ServerLog, useValue: log },
        BackgroundWork,
      ],
      exports: [ServerConfig, Database, ServerLog, BackgroundWork],
    };
  }
}
