// What a person does with the screen. Each step waits until it is possible.
import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Image, View } from 'react-native';
import { photoSystem } from './photo-modules';

// Only there to end a wait that fails.
configure({ asyncUtilTimeout: 30_000 });

// The presets' views lack this method of a phone's, by which guarded controls see whether they have moved.
View.prototype.getBoundingClientRect = () => ({ left: 0, top: 0, bottom: 0 });

type Name = string | RegExp;

export const control = (name: Name, role = 'button', area = screen) =>
  area.findByRole(role, { name, disabled: false });

/** A press without a touch, as from a screen reader, which guarded controls take at once. */
export async function tap(name: Name, area = screen) {
  fireEvent.press(await control(name, 'button', area));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const see = (text: Name) => screen.findByText(text);

/** Taps a button that opens the camera or the gallery, and picks these files there. */
export function pick(button: string, ...files) {
  photoSystem.chosen = files;
  return tap(button);
}

/** Waits for the images that are laid out for a capture, and returns for each a function that ends its loading. */
export function imagesOnStage(count: number) {
  return waitFor(() => {
    const images = screen
      .UNSAFE_queryAllByType(Image)
      .filter(image => image.props.onLoad);
    expect(images.length).toBe(count);
    return images.map(
      image =>
        (outcome = 'load') =>
          fireEvent(image, outcome),
    );
  });
}
