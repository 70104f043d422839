import { registerRootComponent } from 'expo';
import { CareApp } from './App';
import { sendInBackground } from './src/services/sessions';
import { keepWorkingInBackground } from './src/services/device/background';

keepWorkingInBackground(sendInBackground);
registerRootComponent(CareApp);
