import { StyleSheet } from 'react-native';
import { ActionButton } from '../basics/ActionButton';
import { ScreenBackground } from './ScreenBackground';
import { Placeholder, type PlaceholderProps } from './Placeholder';
import { Scroller } from './Scroller';

interface FullNoticeProps extends PlaceholderProps {
  action: string;
  onAction(): unknown;
}

/** A whole screen that says why the app has stopped, with the way on. */
export function FullNotice({
  action,
  onAction,
  ...placeholder
}: FullNoticeProps) {
  return (
    <ScreenBackground>
      <Scroller contentContainerStyle={styles.centre}>
        <Placeholder {...placeholder} />
        <ActionButton label={action} onPress={onAction} />
      </Scroller>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
});
