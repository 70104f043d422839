import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { AppText } from '../../components/basics/AppText';
import { Placeholder } from '../../components/layout/Placeholder';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { useAccountStore } from '../../stores/account';
import { StuckMessage } from './StuckMessage';
import { useColleagueActions } from './useColleagueActions';

/** For an administrator: what colleagues have left on this phone that will not be sent. */
export function Colleagues() {
  const { t } = useTranslation();
  const colleagues = useAccountStore(state => state.colleagues);
  const { move, remove } = useColleagueActions();

  return (
    <ScreenFrame title={t('colleagues.title')} compact>
      <Scroller>
        {colleagues.length === 0 && (
          <Placeholder
            icon="check-circle-outline"
            title={t('colleagues.none')}
          />
        )}
        {colleagues.map(colleague => (
          <View key={colleague.id} style={styles.colleague}>
            <AppText face="heading" role="heading" aria-level={2}>
              {colleague.name}
            </AppText>
            {colleague.stuck.map(item => (
              <StuckMessage
                key={item.id}
                item={item}
                onMove={() => move(colleague, item)}
              />
            ))}
            <ActionButton
              guarded
              look="softDanger"
              label={t('colleagues.remove', { name: colleague.name })}
              onPress={() => remove(colleague)}
            />
          </View>
        ))}
      </Scroller>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  colleague: { gap: 12, marginBottom: 12 },
});
