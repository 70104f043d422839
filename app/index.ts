import { registerRootComponent } from 'expo';
import { CareApp } from './App';
import { sendInBackground } from './src/services/desk';
import { keepWorkingInBackground } from './src/services/device/background';

keepWorkingInBackground(sendInBackground);
registerRootComponent(CareApp);
