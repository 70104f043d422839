import { LIMITS, type MediaChoice, type MessageContent } from '@care/contract';
import { Type } from 'class-transformer';
import { IsBoolean, isObject, ValidateNested } from 'class-validator';
import { Field, KeyField, Rule, TextField } from '../../http/fields';

class MediaChoiceDto implements MediaChoice {
  @KeyField({ description: 'From POST /media' }) path!: string;
  @Field({ optional: true }, { type: Boolean }, IsBoolean())
  isCollage?: boolean;
  @KeyField({
    optional: true,
    description: 'In an edit: the photo that this is, with a face covered',
  })
  covers?: string | null;
}

/** A new message, an edit and the message in a reply all take their content's fields from here. */
export class MessageContentDto implements MessageContent<MediaChoice> {
  @TextField(LIMITS.messageCharacters) text!: string;

  @Field(
    {},
    { type: [MediaChoiceDto], maxItems: LIMITS.photosPerMessage },
    Rule(
      `must be a list of at most ${LIMITS.photosPerMessage} photos, each {path, isCollage?}`,
      value =>
        Array.isArray(value) &&
        value.length <= LIMITS.photosPerMessage &&
        value.every(isObject),
    ),
  )
  @ValidateNested()
  @Type(() => MediaChoiceDto)
  media!: MediaChoiceDto[];
}
