// What a draft or an unsent message says and shows, as it is stored, and the changes made to it.
import { isBlank } from '@care/contract';
import * as v from 'valibot';
import { COLLAGE_LAYOUTS, type CollageLayout } from '../photos/collage-layouts';
import type { Cover } from '../photos/covers';

const LayoutSchema = v.picklist(COLLAGE_LAYOUTS);

const CoverSchema = v.object({
  x: v.number(),
  y: v.number(),
  radius: v.number(),
}) satisfies v.GenericSchema<Cover>;

const PlainPhotoSchema = v.object({
  /** Its name in the owner's photo folder. */
  file: v.string(),
  width: v.number(),
  height: v.number(),
  isCollage: v.boolean(),
  /** The server's path, once uploaded. */
  path: v.nullable(v.string()),
  /** The covers that are drawn into `file`, and the photo without them, so that they can be changed. That photo is not sent. */
  covered: v.optional(
    v.object({
      covers: v.array(CoverSchema),
      original: v.object({ file: v.string(), path: v.nullable(v.string()) }),
    }),
  ),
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
  /** The collage being made. It holds all attached single photos except those in `leftOut`. */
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

/** Every file that the content needs, including those that its collages and covered photos were made from. */
export const filesOf = ({ photos }: Content): string[] =>
  photos
    .flatMap(photo => [photo, ...(photo.madeFrom?.photos ?? [])])
    .flatMap(({ file, covered }) =>
      covered ? [file, covered.original.file] : [file],
    );

export const hasSamePhotos = (one: Content, other: Content): boolean =>
  one.photos.length === other.photos.length &&
  one.photos.every(({ file }, index) => file === other.photos[index]?.file);

/** Whether a family would get the same from both. */
export const isSameContent = (one: Content, other: Content): boolean =>
  one.text === other.text && hasSamePhotos(one, other);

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

/** The photo as it was before any face was covered. */
export const uncovered = ({
  covered,
  ...photo
}: ContentPhoto): ContentPhoto => ({
  ...photo,
  ...covered?.original,
});

/** The photo with these covers, and no others, drawn into `file`. */
export function coveredWith(
  photo: ContentPhoto,
  covers: Cover[],
  file: string,
): ContentPhoto {
  const plain = uncovered(photo);
  const original = { file: plain.file, path: plain.path };
  return { ...plain, file, path: null, covered: { covers, original } };
}

export function withPhotoReplaced(
  content: Content,
  file: string,
  photo: ContentPhoto,
): Content {
  const { photos, unfinishedCollage } = content;
  return {
    ...content,
    photos: photos.map(one => (one.file === file ? photo : one)),
    unfinishedCollage: unfinishedCollage && {
      ...unfinishedCollage,
      leftOut: unfinishedCollage.leftOut.map(left =>
        left === file ? photo.file : left,
      ),
    },
  };
}

/** What a collage comes apart into. One with a cover on it stays whole, since its photos would show the face again. */
export const partsOf = ({ madeFrom, covered }: ContentPhoto) =>
  covered ? undefined : madeFrom;

type Photos = Omit<Content, 'text'>;

const singlePhotos = ({ photos }: Photos): ContentPhoto[] =>
  photos.filter(photo => !photo.isCollage);

export interface CollagePlan {
  photos: ContentPhoto[];
  layout: CollageLayout;
  /** Attached single photos that could join it. */
  leftOut: ContentPhoto[];
}

/** The collage that the attached single photos would make. */
export function collagePlan(content: Photos): CollagePlan {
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

export const withCollageBegun = (content: Content): Content =>
  withCollageLayout(content, collagePlan(content).layout);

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
  const collage = content.photos.find(photo => photo.file === file);
  const madeFrom = collage && partsOf(collage);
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
