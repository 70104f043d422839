import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PIN_DIGITS } from '../../services/account/pin';
import { colors, radii, tones } from '../../theme';
import { AppText } from '../basics/AppText';
import { RoundButton } from '../basics/RoundButton';
import { Tappable } from '../basics/Tappable';

const ROWS = ['123', '456', '789'];
const KEY_SIZE = 64;

interface PinPadProps {
  /** Called at the last digit. The pad takes no key until it has settled, and is then empty. */
  onPin(pin: string): unknown;
  problem?: string | null;
}

/** The app's own pad, so that no browser or keyboard remembers a PIN. */
export function PinPad({ onPin, problem }: PinPadProps) {
  const { t } = useTranslation();
  // Two keys can land before the next render.
  const typed = useRef('');
  const [count, setCount] = useState(0);

  function show(digits: string) {
    typed.current = digits;
    setCount(digits.length);
  }

  async function change(edit: (digits: string) => string) {
    if (typed.current.length === PIN_DIGITS) return;
    show(edit(typed.current));
    if (typed.current.length < PIN_DIGITS) return;
    await onPin(typed.current);
    show('');
  }

  const key = (digit: string) => (
    <Tappable
      key={digit}
      onPress={() => change(digits => digits + digit)}
      style={[styles.key, styles.disc]}
    >
      <AppText inBar face="title" color={colors.brand}>
        {digit}
      </AppText>
    </Tappable>
  );

  return (
    <View style={styles.pad}>
      <View
        accessible
        role="img"
        aria-label={t('lock.digitsTyped', { count, total: PIN_DIGITS })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_DIGITS }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < count && styles.full]}
          />
        ))}
      </View>
      <View style={styles.problem}>
        {!!problem && (
          <AppText face="link" color={tones.bad.text} role="alert" centered>
            {problem}
          </AppText>
        )}
      </View>
      {ROWS.map(row => (
        <View key={row} style={styles.row}>
          {[...row].map(key)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {key('0')}
        <RoundButton
          bare
          icon="backspace-outline"
          label={t('lock.deleteDigit')}
          onPress={() => change(digits => digits.slice(0, -1))}
          style={styles.key}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: 10 },
  dots: { flexDirection: 'row', gap: 14 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.brand,
  },
  full: { backgroundColor: colors.brand },
  // Room for two lines, so that a problem does not move the keys.
  problem: { minHeight: 40, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: 22 },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { borderRadius: radii.round, backgroundColor: colors.hairline },
});
