import { registerRootComponent } from 'expo';
import { CareApp } from './App';
import { sendInBackground } from './src/services/account/this-phone';
import { keepWorkingInBackground } from './src/services/device/background';
import { followKeyboard } from './src/services/device/keyboard';
import { drawListsWithoutIdleWait } from './src/services/device/list-drawing';

keepWorkingInBackground(sendInBackground);
drawListsWithoutIdleWait();
followKeyboard();
registerRootComponent(CareApp);
