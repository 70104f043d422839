import { fullName, type Recipient, type Resident } from '@care/contract';
import { avatarColors } from '../../theme/colors';
import { ProfileAvatar } from '../photos/ProfileAvatar';

interface ResidentAvatarProps {
  resident: Resident | Recipient;
  size?: number;
}

/** By id, so that it stays when a name is corrected, and namesakes seldom share one. */
function colorsOf(id: string) {
  let hash = 0;
  for (const character of id)
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return avatarColors[hash % avatarColors.length];
}

/** The portrait, or initials on the resident's own colour. */
export function ResidentAvatar({ resident, size }: ResidentAvatarProps) {
  const isRecipient = 'name' in resident;
  return (
    <ProfileAvatar
      name={isRecipient ? resident.name : fullName(resident)}
      photo={isRecipient ? undefined : resident}
      palette={colorsOf(resident.id)}
      size={size}
    />
  );
}
