import { StyleSheet, Text, View } from 'react-native';
import { radii, tones } from '../../theme';
import type { IconName } from '../../theme/icons';
import { AppIcon } from '../basics/AppIcon';
import { Picture } from './Picture';

interface ProfileAvatarProps {
  name: string;
  size?: number;
  /** Shown over the initials once it has loaded. */
  photo?: { settingId: string; photoUrl: string | null };
  /** In place of initials. */
  icon?: IconName;
  palette?: { background: string; text: string };
}

function initials(name: string): string {
  const letters = name.replace(/\(.*?\)/g, '').match(/(?<!\S)\p{L}/gu) ?? [];
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function ProfileAvatar({
  name,
  size = 48,
  photo,
  icon,
  palette = tones.info,
}: ProfileAvatarProps) {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: palette.background },
      ]}
      aria-hidden
    >
      {icon ? (
        <AppIcon name={icon} size={size * 0.55} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            { fontSize: size * 0.36, color: palette.text },
          ]}
        >
          {initials(name)}
        </Text>
      )}
      {!!photo?.photoUrl && (
        <Picture
          overlay
          source={{ settingId: photo.settingId, url: photo.photoUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: { fontWeight: '600' },
});
