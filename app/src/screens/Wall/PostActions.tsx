import type { StaffMessage } from '@care/contract';
import { useNavigation } from '@react-navigation/native';
import { ModerationBar } from '../../components/messages/ModerationBar';
import { useModeration } from '../../hooks/useModeration';
import { useOnline } from '../../stores/useOnline';
import type { StaffNavigation } from '../../navigation/routes';

interface PostActionsProps {
  message: StaffMessage;
  onEdit?(): void;
}

/** An administrator's Edit and Remove on a published post. */
export function PostActions({ message, onEdit }: PostActionsProps) {
  const navigation = useNavigation<StaffNavigation>();
  const online = useOnline();
  const { decide, running } = useModeration();
  return (
    <ModerationBar
      online={online}
      running={running}
      verdict="remove"
      onVerdict={() => decide(message, 'remove')}
      onEdit={() => {
        onEdit?.();
        navigation.navigate('EditMessage', { message });
      }}
    />
  );
}
