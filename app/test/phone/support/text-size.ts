// The presets pretend that the user has doubled the text size, at which long words get soft hyphens.
import { PixelRatio } from 'react-native';

PixelRatio.getFontScale = () => 1;
