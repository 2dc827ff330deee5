import 'react-native-get-random-values';
import './native/installTextDecoder';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createApplication} from './createApplication';
import {createNativeAdapters} from './native/createNativeAdapters';

// Created outside React, so that recording continues when the system destroys
// the Android activity or the iOS scene.
const application = createApplication(createNativeAdapters());

const Root = () => <App application={application} />;

AppRegistry.registerComponent(appName, () => Root);
