import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/basics/AppText';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ResidentList } from '../../components/residents/ResidentList';
import { useDraftFamilyIds } from '../../hooks/useCounts';
import { useNoNews } from '../../hooks/useNoNews';
import { useOpenComposer } from '../../hooks/useOpenComposer';
import { useActiveMembership } from '../../stores/signed-in';
import { NO_NEWS_DAYS } from '../../services/residents/no-news';
import { colors } from '../../theme';

/** The families that the dashboard's card counts. A tap starts a message. */
export function NoNews() {
  const { t } = useTranslation();
  const { settingId } = useActiveMembership();
  const { roster, residents } = useNoNews(settingId);
  const draftFamilyIds = useDraftFamilyIds(settingId);
  const { write } = useOpenComposer();
  const shown = useMemo(
    () => residents.map(resident => ({ resident })),
    [residents],
  );
  const count = residents.length;

  return (
    <ScreenFrame title={t('news.title')}>
      <ResidentList
        settingId={settingId}
        roster={roster}
        shown={shown}
        draftFamilyIds={draftFamilyIds}
        onPress={write}
        header={
          count > 0 && (
            <AppText color={colors.secondary}>
              {t('news.without', { count, days: NO_NEWS_DAYS })}
            </AppText>
          )
        }
        empty={{ icon: 'check-circle-outline', title: t('news.allHeard') }}
      />
    </ScreenFrame>
  );
}
