import {
  editableContent,
  rebased,
} from '../../src/services/messages/edit-content';
import {
  collagePlan,
  coveredWith,
  EMPTY_CONTENT,
  filesOf,
  uncovered,
  withCollage,
  withCollageLayout,
  withCollageTakenApart,
  withoutPhoto,
  withPhoto,
  withPhotoReplaced,
  withText,
} from '../../src/services/outbox/content';

const SIZE = { width: 4, height: 3 };
const photo = (file: string) => ({
  ...SIZE,
  file,
  isCollage: false,
  path: null,
});
const files = ({ photos }) => photos.map(({ file }) => file);
const collaged = content =>
  withCollage(content, collagePlan(content), { ...SIZE, file: 'collage' });

const covered = (content, file: string) =>
  withPhotoReplaced(
    content,
    file,
    coveredWith(
      content.photos.find(one => one.file === file),
      [{ x: 1, y: 1, radius: 1 }],
      `covered ${file}`,
    ),
  );

test('text loses control characters and half emoji, and nothing else', () => {
  const typed = '👩‍👩‍👧 \u200fשלום\n\tend';
  expect(withText(EMPTY_CONTENT, typed).text).toBe(typed);
  expect(withText(EMPTY_CONTENT, 'a\0\x07\x9f\ud83db\r\nc\fd\udc00').text).toBe(
    'ab\nc\nd',
  );
});

test('a collage keeps its photos’ files, and gives them back with its layout', () => {
  const begun = withCollageLayout(
    { text: '', photos: ['a', 'b'].map(photo) },
    'strips',
  );
  const content = withPhoto(collaged(begun), photo('c'));
  expect(files(content)).toEqual(['collage', 'c']);
  expect(filesOf(content)).toEqual(['collage', 'a', 'b', 'c']);
  expect(collagePlan(withCollageTakenApart(content, 'collage'))).toEqual({
    photos: begun.photos,
    layout: 'strips',
    leftOut: [photo('c')],
  });
});

test('a photo that is covered twice keeps its original, inside a collage too', () => {
  const plain = { text: '', photos: ['a', 'b'].map(photo) };
  const twice = covered(covered(plain, 'a'), 'covered a');
  expect(uncovered(twice.photos[0])).toEqual(photo('a'));
  const content = collaged(twice);
  expect(filesOf(content)).toEqual(['collage', 'covered covered a', 'a', 'b']);
  expect(withCollageTakenApart(content, 'collage').photos).toEqual(
    twice.photos,
  );
});

test('a covered collage does not come apart', () => {
  const content = covered(
    collaged({ text: '', photos: ['a', 'b'].map(photo) }),
    'collage',
  );
  expect(withCollageTakenApart(content, 'covered collage')).toBe(content);
});

test('bringing a photo back twice attaches it once', () => {
  const once = withPhoto({ text: '', photos: [photo('b')] }, photo('a'), 0);
  expect(files(withPhoto(once, photo('a'), 0))).toEqual(['a', 'b']);
});

describe('an edit carried over to a colleague’s version', () => {
  const message = (text: string, ...paths: string[]) => ({
    text,
    media: paths.map(path => ({ ...SIZE, path, isCollage: false })),
  });
  const before = message('Tea', 'a', 'b', 'c');
  const opened = editableContent(before);

  test('takes theirs for what it left alone', () => {
    const after = message('Tea at 4', 'c', 'a');
    expect(rebased(opened, before, after)).toEqual(editableContent(after));
    expect(rebased({ ...opened, text: 'Mine' }, before, after)).toEqual({
      ...editableContent(after),
      text: 'Mine',
    });
  });

  test('brings back no photo that either removed, and keeps those that either added', () => {
    const edited = withPhoto(withoutPhoto(opened, 'a'), photo('mine'));
    const after = message('Tea', 'a', 'c', 'theirs');
    expect(files(rebased(edited, before, after))).toEqual([
      'c',
      'mine',
      'theirs',
    ]);
  });

  test('drops a newly covered photo if they removed its original', () => {
    const edited = covered(opened, 'b');
    const after = (...paths) =>
      files(rebased(edited, before, message('Hi', ...paths)));
    expect(after('a', 'b', 'c')).toEqual(['a', 'covered b', 'c']);
    expect(after('a', 'c')).toEqual(['a', 'c']);
  });

  test('takes a new collage apart if it shows a photo that they removed', () => {
    const edited = collaged(opened);
    expect(
      files(rebased(edited, before, message('Hi', 'a', 'b', 'c'))),
    ).toEqual(['collage']);
    expect(files(rebased(edited, before, message('Tea', 'a', 'c')))).toEqual([
      'a',
      'c',
    ]);
  });
});
