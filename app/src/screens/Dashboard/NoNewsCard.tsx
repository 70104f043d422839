import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/basics/AppIcon';
import { AppText } from '../../components/basics/AppText';
import { panelStyles } from '../../components/basics/Panel';
import { Tappable } from '../../components/basics/Tappable';
import { ResidentAvatar } from '../../components/residents/ResidentAvatar';
import { useNoNews } from '../../hooks/useNoNews';
import { NO_NEWS_DAYS } from '../../services/residents/no-news';
import { colors } from '../../theme';

const FACES = 5;

interface NoNewsCardProps {
  settingId: string;
  onPress(): void;
}

export function NoNewsCard({ settingId, onPress }: NoNewsCardProps) {
  const { t } = useTranslation();
  const { residents } = useNoNews(settingId);
  const count = residents.length;
  if (count === 0) return null;

  return (
    <Tappable onPress={onPress} style={panelStyles.panel}>
      <AppText>{t('news.without', { count, days: NO_NEWS_DAYS })}</AppText>
      <View style={styles.foot}>
        <View style={styles.faces}>
          {residents.slice(0, FACES).map(resident => (
            <ResidentAvatar key={resident.id} resident={resident} size={40} />
          ))}
        </View>
        <AppIcon name="chevron-right" color={colors.outline} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center' },
  faces: { flex: 1, flexDirection: 'row', gap: 6 },
});
