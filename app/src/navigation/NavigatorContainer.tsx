import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { browserHistory } from '../services/device/page';
import { colors } from '../theme';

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

interface NavigatorContainerProps extends PropsWithChildren {
  initialState?: InitialState;
}

/** Each flow has its own container, so that Back never leads into another user's or setting's screens. */
export function NavigatorContainer({
  initialState,
  children,
}: NavigatorContainerProps) {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={browserHistory}
      initialState={initialState}
      documentTitle={{ formatter: () => t('appName') }}
    >
      {children}
    </NavigationContainer>
  );
}
