import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/basics/Notice';
import { useAccountStore } from '../../stores/account';

const KINDS = [
  ['sending', 'info'],
  ['waiting', 'waiting'],
  ['refused', 'bad'],
] as const;

/** Whose unsent messages are on this device, and whether they will go. */
export function LeftBehindNotices() {
  const { t } = useTranslation();
  const leftBehind = useAccountStore(state => state.leftBehind);
  return leftBehind.map(({ authorId, authorName: name, ...counts }) => (
    <Fragment key={authorId}>
      {KINDS.filter(([kind]) => counts[kind] > 0).map(([kind, tone]) => (
        <Notice
          key={kind}
          tone={tone}
          text={t(`leftBehind.${kind}`, { name, count: counts[kind] })}
        />
      ))}
    </Fragment>
  ));
}
