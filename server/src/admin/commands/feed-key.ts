import { FeedKeyService } from '../../access/feed-key.service';
import { withInstallation } from '../installation';
import { storedSetting } from '../records/stored';
import { counted, print } from '../terminal';

const withKeysOf = <Result>(
  settingId: string,
  work: (keys: FeedKeyService) => Promise<Result>,
): Promise<Result> =>
  withInstallation(async ({ database }) => {
    await storedSetting(database.read, settingId);
    return work(new FeedKeyService(database));
  });

export async function createFeedKey({
  setting,
}: {
  setting: string;
}): Promise<void> {
  print(await withKeysOf(setting, keys => keys.create(setting)));
}

export async function revokeFeedKeys({
  setting,
}: {
  setting: string;
}): Promise<void> {
  const count = await withKeysOf(setting, keys => keys.revokeAll(setting));
  print(`Revoked ${counted(count, 'key')} of the setting ${setting}.`);
}
