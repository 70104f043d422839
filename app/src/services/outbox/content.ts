// What a draft or an unsent message says and shows, as it is stored, and the changes made to it.
import { isBlank } from '@care/contract';
import * as v from 'valibot';
import { COLLAGE_LAYOUTS, type CollageLayout } from '../photos/collage-layouts';

const LayoutSchema = v.picklist(COLLAGE_LAYOUTS);

const PlainPhotoSchema = v.object({
  /** Its name in the owner's photo folder. */
  file: v.string(),
  width: v.number(),
  height: v.number(),
  isCollage: v.boolean(),
  /** The server's path, once uploaded. */
  path: v.nullable(v.string()),
});

const PhotoSchema = v.object({
  ...PlainPhotoSchema.entries,
  /** What a collage was made from, so that it can be changed or taken apart. These photos are not sent. */
  madeFrom: v.optional(
    v.object({ photos: v.array(PlainPhotoSchema), layout: LayoutSchema }),
  ),
});

export const ContentSchema = v.object({
  text: v.string(),
  /** What is sent, in this order. */
  photos: v.array(PhotoSchema),
  /** The collage being made. It holds the attached single photos, but for the files left out. */
  unfinishedCollage: v.optional(
    v.object({ layout: LayoutSchema, leftOut: v.array(v.string()) }),
  ),
});

export type Content = v.InferOutput<typeof ContentSchema>;
export type ContentPhoto = v.InferOutput<typeof PhotoSchema>;
export type ContentChange = (content: Content) => Content;

export const EMPTY_CONTENT: Content = { text: '', photos: [] };

/** Blank text without a photo is neither a draft nor a message. */
export const isEmpty = ({ text, photos }: Content): boolean =>
  photos.length === 0 && isBlank(text);

/** Every file that the content needs, with those that its collages were made from. */
export const filesOf = ({ photos }: Content): string[] =>
  photos
    .flatMap(photo => [photo, ...(photo.madeFrom?.photos ?? [])])
    .map(photo => photo.file);

/** Whether a family would get the same from both. */
export const isSameContent = (one: Content, other: Content): boolean =>
  one.text === other.text &&
  one.photos.length === other.photos.length &&
  one.photos.every(({ file }, index) => file === other.photos[index]?.file);

export const withUpload = (
  content: Content,
  file: string,
  path: string,
): Content => ({
  ...content,
  photos: content.photos.map(photo =>
    photo.file === file ? { ...photo, path } : photo,
  ),
});

const notUploaded = (photo: ContentPhoto): ContentPhoto => ({
  ...photo,
  path: null,
});

/** The same content, with every photo to be uploaded again. */
export const withoutUploads = (content: Content): Content => ({
  ...content,
  photos: content.photos.map(notUploaded),
});

/** Pasted text can hold what no keyboard types and the server refuses: control characters and halves of an emoji. */
export const withText = (content: Content, text: string): Content => ({
  ...content,
  text: text
    .replace(/\r\n?|[\v\f\x85]/g, '\n')
    .replace(/(?![\n\t])\p{Cc}/gu, '')
    .replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1'),
});

export const withoutPhoto = (content: Content, file: string): Content => ({
  ...content,
  photos: content.photos.filter(photo => photo.file !== file),
});

export function withPhoto(
  content: Content,
  photo: ContentPhoto,
  index = content.photos.length,
): Content {
  const { photos } = withoutPhoto(content, photo.file);
  photos.splice(index, 0, photo);
  return { ...content, photos };
}

export function withPhotosSwapped(
  content: Content,
  oneFile: string,
  otherFile: string,
): Content {
  const [one, other] = [oneFile, otherFile].map(file =>
    content.photos.find(photo => photo.file === file),
  );
  if (!one || !other) return content;
  const photos = content.photos.map(photo =>
    photo === one ? other : photo === other ? one : photo,
  );
  return { ...content, photos };
}

const singlePhotos = ({ photos }: Content): ContentPhoto[] =>
  photos.filter(photo => !photo.isCollage);

export interface CollagePlan {
  photos: ContentPhoto[];
  layout: CollageLayout;
  /** Attached single photos that could join it. */
  leftOut: ContentPhoto[];
}

/** The collage that the attached single photos would make. */
export function collagePlan(content: Content): CollagePlan {
  const { layout = 'grid', leftOut = [] } = content.unfinishedCollage ?? {};
  const singles = singlePhotos(content);
  return {
    layout,
    photos: singles.filter(photo => !leftOut.includes(photo.file)),
    leftOut: singles.filter(photo => leftOut.includes(photo.file)),
  };
}

export const withCollageLayout = (
  content: Content,
  layout: CollageLayout,
): Content => ({
  ...content,
  unfinishedCollage: { leftOut: [], ...content.unfinishedCollage, layout },
});

export const withoutUnfinishedCollage = ({
  unfinishedCollage: _,
  ...content
}: Content): Content => content;

export function withPhotoInCollage(content: Content, file: string): Content {
  const { layout, leftOut } = collagePlan(content);
  const files = leftOut.map(photo => photo.file).filter(left => left !== file);
  return { ...content, unfinishedCollage: { layout, leftOut: files } };
}

/** Puts the picture of a planned collage where the first of its photos was. */
export function withCollage(
  content: Content,
  { photos, layout }: CollagePlan,
  picture: Pick<ContentPhoto, 'file' | 'width' | 'height'>,
): Content {
  const isUsed = ({ file }: ContentPhoto) =>
    photos.some(photo => photo.file === file);
  const others = content.photos.filter(photo => !isUsed(photo));
  return withPhoto(
    { ...withoutUnfinishedCollage(content), photos: others },
    { ...picture, isCollage: true, path: null, madeFrom: { photos, layout } },
    Math.max(0, content.photos.findIndex(isUsed)),
  );
}

/** Puts a collage's photos back in its place, as an unfinished collage with the same order and layout. */
export function withCollageTakenApart(content: Content, file: string): Content {
  const { madeFrom } = content.photos.find(photo => photo.file === file) ?? {};
  if (!madeFrom) return content;
  return {
    ...content,
    photos: content.photos.flatMap(photo =>
      photo.file === file ? madeFrom.photos : [photo],
    ),
    unfinishedCollage: {
      layout: madeFrom.layout,
      leftOut: singlePhotos(content).map(photo => photo.file),
    },
  };
}
