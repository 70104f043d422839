// The native sides of the picker, the manipulator and view-shot, as their sources describe them.
import { File } from 'expo-file-system';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { imageAt, imageBytes, writeTemporary } from './image-files';

/** A file for the gallery or the camera to hand over. */
export const photo = (name: string, image = {}) => ({
  name,
  content: imageBytes({ shows: name, ...image }),
});

const NOTHING_YET = {
  cameraAllowed: true,
  /** What the user chooses when the picker next opens. A promise keeps it open. */
  chosen: [],
  /** The call that has opened the camera or gallery: its file, if any, and how to end it. */
  open: null,
  /** What the picker got while the app had no activity. It does not outlive the process. */
  kept: null,
  /** What each decoded file shows. */
  decoded: [],
  openContexts: 0,
  mostOpenContexts: 0,
  unreleasedImages: 0,
};

export const photoSystem = {
  ...NOTHING_YET,
  reset() {
    photoSystem.endProcess();
    Object.assign(photoSystem, NOTHING_YET, { decoded: [] });
  },

  /** The user finishes while the app has no activity, so the open call never hears of it. */
  chooseWhileAway(files) {
    photoSystem.open.cameraFile?.write(files[0].content);
    photoSystem.kept = files;
  },

  /** Files stay. The open call ends only because these tests keep one set of modules across restarts. */
  endProcess() {
    photoSystem.open?.end();
    Object.assign(photoSystem, { open: null, kept: null });
  },

  /** Cancels the open call, whose `finally` deletes the camera's file. */
  reloadModules() {
    const { cameraFile } = photoSystem.open;
    if (cameraFile?.exists) cameraFile.delete();
    photoSystem.endProcess();
  },
};

function resultOf(files) {
  if (files.length === 0) return { canceled: true, assets: null };
  const assets = files.map(({ name, content }) => ({
    fileName: name,
    uri: writeTemporary(content, 'ImagePicker'),
  }));
  return { canceled: false, assets };
}

async function launch(withCamera: boolean) {
  if (photoSystem.open) return resultOf([]);
  const cameraFile =
    withCamera && Platform.OS === 'android'
      ? new File(writeTemporary(new Uint8Array(), 'ImagePicker'))
      : null;
  const ended = new Promise(end => (photoSystem.open = { cameraFile, end }));
  const files = await Promise.race([photoSystem.chosen, ended]);
  if (!files) return resultOf([]);
  cameraFile?.delete();
  photoSystem.open = null;
  return resultOf(files);
}

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  requestCameraPermissionsAsync: async () => ({
    granted: photoSystem.cameraAllowed,
  }),
  launchCameraAsync: jest.fn(() => launch(true)),
  launchImageLibraryAsync: jest.fn(() => launch(false)),
  async getPendingResultAsync() {
    const { kept } = photoSystem;
    photoSystem.kept = null;
    return kept && resultOf(kept);
  },
};

function rendered(image) {
  photoSystem.unreleasedImages++;
  const { width, height } = image;
  return {
    width,
    height,
    async saveAsync({ format, compress }) {
      const uri = writeTemporary(
        imageBytes({ ...image, format, compress }),
        'ImageManipulator',
      );
      return { uri, width, height };
    },
    release: () => photoSystem.unreleasedImages--,
  };
}

function manipulate(uri: string) {
  photoSystem.mostOpenContexts = Math.max(
    photoSystem.mostOpenContexts,
    ++photoSystem.openContexts,
  );
  let image;
  const context = {
    resize(size) {
      image = { ...image, ...size };
      return context;
    },
    async renderAsync() {
      if (!image) photoSystem.decoded.push((image = imageAt(uri)).shows);
      return rendered(image);
    },
    release: () => photoSystem.openContexts--,
  };
  return context;
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate },
};

const DISCS_PER_COVER = 8;

export const viewShot = {
  /** The result shows its ground then each cell, then each cover as x, y and radius. Layout rounds a size up to whole points here, the worst it can. */
  captureRef: jest.fn(async ({ props }) => {
    const { width, height, backgroundColor } = StyleSheet.flatten(props.style);
    const pixels = points => Math.round(Math.ceil(points) * PixelRatio.get());
    const [
      images,
      {
        props: { discs, scale },
      },
    ] = props.children;
    const cells = images.map(
      cell => imageAt(cell.props.children.props.source.uri).shows,
    );
    // Each cover's largest disc, where the capture has it.
    const covers = discs
      .filter((_, index) => index % DISCS_PER_COVER === 0)
      .map(({ x, y, radius }) =>
        [x, y, radius].map(value =>
          Math.round(value * scale * PixelRatio.get()),
        ),
      );
    const size = { width: pixels(width), height: pixels(height) };
    const shows = [backgroundColor, ...cells, ...covers];
    const uri = writeTemporary(imageBytes({ ...size, capture: size, shows }));
    return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  }),
};
