import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type ParamListBase,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { browserHistory } from '../services/device/page';
import { dismissDialogIf } from '../stores/overlays';
import { colors } from '../theme';
import { useNewRelease } from './useNewRelease';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: 'transparent',
    primary: colors.brand,
  },
};

/** Every screen draws its own title bar. */
export const NO_HEADER = { headerShown: false };

/** A browser's Back button changes the screen even while a question is open. */
const dismissScreensQuestion = () =>
  dismissDialogIf(question => !question.outlastsScreen);

interface NavigatorContainerProps extends PropsWithChildren {
  initialState?: InitialState;
  onStateChange?(state: InitialState | undefined): void;
}

/** Each navigator has its own container, so that Back never leads into another user's or setting's screens. */
export function NavigatorContainer({
  initialState,
  onStateChange,
  children,
}: NavigatorContainerProps) {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef<ParamListBase>();
  useNewRelease(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      linking={browserHistory}
      initialState={initialState}
      onStateChange={state => {
        dismissScreensQuestion();
        onStateChange?.(state);
      }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      {children}
    </NavigationContainer>
  );
}
