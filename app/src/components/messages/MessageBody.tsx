import type { MessageContent } from '@care/contract';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { passagesOf } from '../../utils/text-direction';
import { AppText } from '../basics/AppText';
import { PhotoGrid } from '../photos/PhotoGrid';
import { serverPhotos } from '../photos/shown-photos';

interface MessageTextProps {
  content: Omit<MessageContent, 'media'>;
  /** Only a few lines. */
  preview?: boolean;
}

/** What a message says, whether it is on the server or in the outbox. */
export function MessageText({ content: { text }, preview }: MessageTextProps) {
  if (text === '') return null;
  return (
    <View>
      {passagesOf(text).map((passage, index) => (
        <AppText
          key={index}
          selectable
          numberOfLines={preview ? 4 : undefined}
          style={
            passage.isRightToLeft ? styles.rightToLeft : styles.leftToRight
          }
        >
          {passage.text}
        </AppText>
      ))}
    </View>
  );
}

interface MessageBodyProps extends Omit<
  ComponentProps<typeof PhotoGrid>,
  'photos'
> {
  message: MessageContent & { settingId: string };
}

/** The text and photos of a message that the server has. */
export function MessageBody({ message, ...grid }: MessageBodyProps) {
  return (
    <>
      <MessageText content={message} />
      <PhotoGrid
        photos={serverPhotos(message.settingId, message.media)}
        {...grid}
      />
    </>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
