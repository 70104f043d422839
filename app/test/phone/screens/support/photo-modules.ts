// The native sides of the picker, the manipulator and view-shot, as their sources describe them.
import { Children } from 'react';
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
  /** What the picker kept when the system ended the app. */
  kept: null,
  /** What each decoded file shows. */
  decoded: [],
  openContexts: 0,
  mostOpenContexts: 0,
  unreleasedImages: 0,
};

export const photoSystem = {
  ...NOTHING_YET,
  reset: () => Object.assign(photoSystem, NOTHING_YET, { decoded: [] }),
};

function resultOf(files) {
  if (files.length === 0) return { canceled: true, assets: null };
  const assets = files.map(({ name, content }) => ({
    fileName: name,
    uri: writeTemporary(content),
  }));
  return { canceled: false, assets };
}

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  requestCameraPermissionsAsync: async () => ({
    granted: photoSystem.cameraAllowed,
  }),
  launchCameraAsync: jest.fn(async () => resultOf(await photoSystem.chosen)),
  launchImageLibraryAsync: jest.fn(async () =>
    resultOf(await photoSystem.chosen),
  ),
  getPendingResultAsync: async () =>
    photoSystem.kept && resultOf(photoSystem.kept),
};

function rendered(image) {
  photoSystem.unreleasedImages++;
  const { width, height } = image;
  return {
    width,
    height,
    async saveAsync({ format, compress }) {
      const uri = writeTemporary(imageBytes({ ...image, format, compress }));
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

export const viewShot = {
  /** The result shows its ground and then each cell. Layout rounds a size up to whole points here, the worst it can. */
  captureRef: jest.fn(async ({ props }) => {
    const { width, height, backgroundColor } = StyleSheet.flatten(props.style);
    const pixels = points => Math.round(Math.ceil(points) * PixelRatio.get());
    const cells = Children.map(
      props.children,
      cell => imageAt(cell.props.children.props.uri).shows,
    );
    const size = { width: pixels(width), height: pixels(height) };
    const shows = [backgroundColor, ...cells];
    const uri = writeTemporary(imageBytes({ ...size, capture: size, shows }));
    return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  }),
};
