import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/basics/AppText';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { PinPad } from '../../components/lock/PinPad';
import { SecretForm } from '../../components/lock/SecretForm';
import { describeFailure } from '../../i18n';
import type { StaffScreenProps } from '../../navigation/routes';
import { isObviousPin } from '../../services/account/pin';
import { thisPhone } from '../../services/account/this-phone';
import { usePerson } from '../../stores/account';
import { showToast } from '../../stores/overlays';
import { useUserId } from '../../stores/signed-in';

/** Asks who it is unless they have just shown that, then for the new PIN, twice. */
export function SetPin({ navigation }: StaffScreenProps<'SetPin'>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const hasPin = usePerson(userId)?.hasPin ?? false;
  const [isProved, setIsProved] = useState(() => thisPhone.maySetPin);
  const [first, setFirst] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function take(pin: string) {
    const isObvious = isObviousPin(pin);
    setFirst(first === null && !isObvious ? pin : null);
    if (first === null) return setProblem(isObvious ? t('pin.obvious') : null);
    if (pin !== first) return setProblem(t('pin.differs'));
    if (!thisPhone.maySetPin) return setIsProved(false);
    try {
      await thisPhone.setPin(pin);
      showToast(t('pin.saved'));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setProblem(describeFailure(error));
    }
  }

  return (
    <ScreenFrame title={t(hasPin ? 'pin.change' : 'pin.set')}>
      <Scroller>
        {isProved ? (
          <>
            <AppText centered aria-live="polite">
              {t(first === null ? 'pin.choose' : 'pin.repeat')}
            </AppText>
            <PinPad problem={problem} onPin={take} />
          </>
        ) : (
          <>
            <AppText centered>{t('pin.proveFirst')}</AppText>
            <SecretForm
              hasPin={hasPin}
              action={t('lock.continue')}
              onSecret={secret =>
                thisPhone.unlock(userId, secret).then(() => setIsProved(true))
              }
            />
          </>
        )}
      </Scroller>
    </ScreenFrame>
  );
}
